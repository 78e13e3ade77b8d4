import type { Screens } from '../../hooks/navigation';
import { LeadFormScreen } from './LeadFormScreen';
import { LeadScreen } from './LeadScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Lead: { id: string };
      LeadForm: { id?: string };
    }
  }
}

export const salesScreens: Screens = { Lead: LeadScreen, LeadForm: LeadFormScreen };
