import type { Screens } from '../../hooks/navigation';
import { InboxScreen } from './InboxScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Inbox: undefined;
    }
  }
}

export const inboxScreens: Screens = { Inbox: InboxScreen };
