import type { Screens } from '../../hooks/navigation';
import { PlaceScreen } from './PlaceScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Place: { title: string; lat: number; lng: number; radiusMetres?: number };
    }
  }
}

export const mapScreens: Screens = {
  Place: PlaceScreen,
};
