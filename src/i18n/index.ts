import { createInstance } from 'i18next';
import { accounting } from './en/accounting';
import { auth } from './en/auth';
import { business } from './en/business';
import { clients } from './en/clients';
import { common } from './en/common';
import { dashboard } from './en/dashboard';
import { dateRange } from './en/dateRange';
import { documents } from './en/documents';
import { files } from './en/files';
import { followUps } from './en/followUps';
import { imports } from './en/imports';
import { history } from './en/history';
import { inbox } from './en/inbox';
import { invoices } from './en/invoices';
import { jobs } from './en/jobs';
import { kits } from './en/kits';
import { map } from './en/map';
import { more } from './en/more';
import { proof } from './en/proof';
import { purchasing } from './en/purchasing';
import { quotes } from './en/quotes';
import { reports } from './en/reports';
import { repeats } from './en/repeats';
import { sales } from './en/sales';
import { schedule } from './en/schedule';
import { search } from './en/search';
import { timesheets } from './en/timesheets';
import { variations } from './en/variations';

const translation = {
  accounting,
  auth,
  business,
  clients,
  common,
  dashboard,
  dateRange,
  documents,
  files,
  followUps,
  imports,
  history,
  inbox,
  invoices,
  jobs,
  kits,
  map,
  more,
  proof,
  purchasing,
  quotes,
  reports,
  repeats,
  sales,
  schedule,
  search,
  timesheets,
  variations,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export const i18n = createInstance();
i18n.init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  interpolation: { escapeValue: false },
});
