import type { Screens } from '../hooks/navigation';
import { accountingScreens } from '../screens/accounting';
import { businessScreens } from '../screens/business';
import { clientScreens } from '../screens/clients';
import { fileScreens } from '../screens/files';
import { followUpScreens } from '../screens/followUps';
import { importScreens } from '../screens/imports';
import { inboxScreens } from '../screens/inbox';
import { invoiceScreens } from '../screens/invoices';
import { jobScreens } from '../screens/jobs';
import { kitScreens } from '../screens/kits';
import { mapScreens } from '../screens/map';
import { moreScreens } from '../screens/more';
import { proofScreens } from '../screens/proof';
import { purchasingScreens } from '../screens/purchasing';
import { quoteScreens } from '../screens/quotes';
import { reportScreens } from '../screens/reports';
import { repeatScreens } from '../screens/repeats';
import { salesScreens } from '../screens/sales';
import { scheduleScreens } from '../screens/schedule';
import { searchScreens } from '../screens/search';
import { timesheetScreens } from '../screens/timesheets';
import { variationScreens } from '../screens/variations';
import { Tabs } from './Tabs';

/** The tabs, and every screen that can be pushed over them. */
export const signedInScreens: Screens = {
  Tabs,
  ...salesScreens,
  ...clientScreens,
  ...inboxScreens,
  ...searchScreens,
  ...quoteScreens,
  ...variationScreens,
  ...kitScreens,
  ...purchasingScreens,
  ...importScreens,
  ...jobScreens,
  ...repeatScreens,
  ...proofScreens,
  ...scheduleScreens,
  ...timesheetScreens,
  ...mapScreens,
  ...invoiceScreens,
  ...followUpScreens,
  ...accountingScreens,
  ...reportScreens,
  ...fileScreens,
  ...businessScreens,
  ...moreScreens,
};
