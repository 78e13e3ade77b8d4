import type { Screens } from '../../hooks/navigation';
import { FixWriteScreen } from './FixWriteScreen';
import { SyncScreen } from './SyncScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Sync: undefined;
      FixWrite: { writeId: string };
    }
  }
}

export const moreScreens: Screens = { Sync: SyncScreen, FixWrite: FixWriteScreen };
