import type { Screens } from '../../hooks/navigation';
import { ClientImportScreen, PriceImportScreen } from './ImportScreens';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      PriceImport: { supplierId: string };
      ClientImport: undefined;
    }
  }
}

export const importScreens: Screens = {
  PriceImport: PriceImportScreen,
  ClientImport: ClientImportScreen,
};
