import type { Screens } from '../../hooks/navigation';
import { SearchScreen } from './SearchScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Search: undefined;
    }
  }
}

export const searchScreens: Screens = { Search: SearchScreen };
