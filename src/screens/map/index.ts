import type { Screens } from '../../hooks/navigation';
import { LocationSharingScreen } from './LocationSharingScreen';
import { PlaceScreen } from './PlaceScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      LocationSharing: undefined;
      Place: { title: string; lat: number; lng: number; radiusMetres?: number };
    }
  }
}

export const mapScreens: Screens = {
  LocationSharing: LocationSharingScreen,
  Place: PlaceScreen,
};
