import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import { openSettings, PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { DEFAULT_PHOTO_DIMENSION, FileReadError, type LocalFile, type PhotoPicker } from '../files';

// A quality below 1 makes both platforms re-encode HEIC as JPEG, which the server can decode.
const buildOptions = (maxDimension = DEFAULT_PHOTO_DIMENSION): OptionsCommon => ({
  mediaType: 'photo',
  quality: 0.8,
  maxWidth: maxDimension,
  maxHeight: maxDimension,
});

// iOS reports JPEG as image/jpg. Android keeps the source's type after re-encoding it as JPEG.
const JPEG_ALIASES = ['image/jpg', 'image/heic', 'image/heif', 'image/avif', 'image/webp'];

function toLocalFile({ uri, type = 'image/jpeg', fileName, fileSize }: Asset): LocalFile {
  if (!uri || !fileSize) {
    throw new FileReadError(`Image picker returned uri=${uri}, fileSize=${fileSize}`);
  }
  const mime = JPEG_ALIASES.includes(type) ? 'image/jpeg' : type;
  return { uri, mime, name: fileName ?? 'photo', size: fileSize };
}

function getFiles({ errorCode, errorMessage, assets = [] }: ImagePickerResponse): LocalFile[] {
  if (errorCode) {
    throw new FileReadError(`Image picker failed with errorCode=${errorCode}: ${errorMessage}`);
  }
  return assets.map(toLocalFile);
}

export const photoPicker: PhotoPicker = {
  async takePhoto() {
    // The picker never requests the permission: without it iOS shows a black viewfinder.
    const permission = await request(
      Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA,
    );
    if (permission !== RESULTS.GRANTED) {
      return { status: permission === RESULTS.UNAVAILABLE ? 'unavailable' : 'denied' };
    }
    const response = await launchCamera({ ...buildOptions(), presentationStyle: 'fullScreen' });
    if (response.errorCode === 'camera_unavailable') {
      return { status: 'unavailable' };
    }
    const [file] = getFiles(response);
    return file ? { status: 'taken', file } : { status: 'cancelled' };
  },

  openCameraSettings: () => openSettings('application'),

  // The system photo pickers need no permission.
  pickPhotos: async ({ limit = 1, maxDimension } = {}) =>
    getFiles(await launchImageLibrary({ ...buildOptions(maxDimension), selectionLimit: limit })),
};
