import type { Screens } from '../../hooks/navigation';
import { AccountFormScreen } from './AccountFormScreen';
import { AccountScreen } from './AccountScreen';
import { LeadFormScreen } from './LeadFormScreen';
import { LeadLocationScreen } from './LeadLocationScreen';
import { LeadReminderScreen } from './LeadReminderScreen';
import { LeadScreen } from './LeadScreen';
import { LeadSharingScreen } from './LeadSharingScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Lead: { id: string };
      LeadForm: { id?: string; accountId?: string; clientId?: string };
      LeadLocation: { id: string };
      LeadReminder: { id: string };
      LeadSharing: { id: string };
      Account: { id: string };
      AccountForm: { id?: string };
    }
  }
}

export const salesScreens: Screens = {
  Lead: LeadScreen,
  LeadForm: LeadFormScreen,
  LeadLocation: LeadLocationScreen,
  LeadReminder: LeadReminderScreen,
  LeadSharing: LeadSharingScreen,
  Account: AccountScreen,
  AccountForm: AccountFormScreen,
};
