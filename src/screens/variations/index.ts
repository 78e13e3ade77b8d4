import type { Screens } from '../../hooks/navigation';
import { NewVariationScreen } from './NewVariationScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      NewVariation: { jobId: string };
    }
  }
}

export const variationScreens: Screens = { NewVariation: NewVariationScreen };
