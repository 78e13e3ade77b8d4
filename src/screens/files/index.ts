import type { FileParent } from '@jobwren/domain/files/parent';
import type { Screens } from '../../hooks/navigation';
import { FileFormScreen } from './FileFormScreen';
import { FileScreen } from './FileScreen';
import { PhotosScreen } from './PhotosScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** `parent` is the gallery that the file was opened from, if any. */
      File: { id: string; parent?: FileParent };
      FileForm: { id: string };
      Photos: { parent: FileParent };
    }
  }
}

export const fileScreens: Screens = {
  File: FileScreen,
  FileForm: FileFormScreen,
  Photos: PhotosScreen,
};
