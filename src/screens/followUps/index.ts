import type { Screens } from '../../hooks/navigation';
import { FollowUpsScreen } from './FollowUpsScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      FollowUps: undefined;
    }
  }
}

export const followUpScreens: Screens = { FollowUps: FollowUpsScreen };
