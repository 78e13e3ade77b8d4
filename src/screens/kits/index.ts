import type { Screens } from '../../hooks/navigation';
import { AddKitScreen } from './AddKitScreen';
import { KitScreen } from './KitScreen';
import { KitsScreen } from './KitsScreen';
import { KitTaskFormScreen } from './KitTaskFormScreen';
import { SaveKitScreen } from './SaveKitScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Kits: undefined;
      Kit: { id: string };
      KitTaskForm: { kitId: string; id?: string };
      SaveKit: { quoteId: string } | { jobId: string };
      AddKit: { quoteId: string } | { jobId: string };
    }
  }
}

export const kitScreens: Screens = {
  Kits: KitsScreen,
  Kit: KitScreen,
  KitTaskForm: KitTaskFormScreen,
  SaveKit: SaveKitScreen,
  AddKit: AddKitScreen,
};
