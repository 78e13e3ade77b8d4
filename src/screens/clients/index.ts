import type { Screens } from '../../hooks/navigation';
import { ClientFormScreen } from './ClientFormScreen';
import { ClientScreen } from './ClientScreen';
import { SiteFormScreen } from './SiteFormScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Client: { id: string };
      ClientForm: { id?: string };
      SiteForm: { clientId: string; id?: string };
    }
  }
}

export const clientScreens: Screens = {
  Client: ClientScreen,
  ClientForm: ClientFormScreen,
  SiteForm: SiteFormScreen,
};
