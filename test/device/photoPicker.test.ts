import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { FileReadError } from '../../src/device/files';
import { photoPicker } from '../../src/device/native/photoPicker';

vi.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
vi.mock('react-native-image-picker', () => ({
  launchCamera: vi.fn(),
  launchImageLibrary: vi.fn(),
}));
vi.mock('react-native-permissions', () => ({
  PERMISSIONS: {
    IOS: { CAMERA: 'ios.permission.CAMERA' },
    ANDROID: { CAMERA: 'android.permission.CAMERA' },
  },
  RESULTS: { GRANTED: 'granted', UNAVAILABLE: 'unavailable' },
  request: vi.fn(),
}));

const ASSET = { uri: 'file:///tmp/a.jpg', fileName: 'a.jpg', type: 'image/jpeg', fileSize: 1234 };
const EXPECTED_FILE = { uri: ASSET.uri, name: 'a.jpg', mime: 'image/jpeg', size: 1234 };

beforeEach(() => {
  vi.resetAllMocks();
  request.mockResolvedValue('granted');
  launchCamera.mockResolvedValue({ assets: [ASSET] });
  launchImageLibrary.mockResolvedValue({ assets: [ASSET] });
});

describe('takePhoto', () => {
  test('returns the photo', async () => {
    expect(await photoPicker.takePhoto()).toEqual({ status: 'taken', file: EXPECTED_FILE });
  });

  test.each(['ios', 'android'])('requests the camera permission of %s', async platform => {
    Platform.OS = platform;
    await photoPicker.takePhoto();
    expect(request).toHaveBeenCalledWith(`${platform}.permission.CAMERA`);
  });

  test.each([
    ['denied', 'denied'],
    ['blocked', 'denied'],
    ['unavailable', 'unavailable'],
  ])('does not open the camera when the permission is %s', async (permission, status) => {
    request.mockResolvedValue(permission);
    expect(await photoPicker.takePhoto()).toEqual({ status });
    expect(launchCamera).not.toHaveBeenCalled();
  });

  test('reports a cancel', async () => {
    launchCamera.mockResolvedValue({ didCancel: true });
    expect(await photoPicker.takePhoto()).toEqual({ status: 'cancelled' });
  });

  test('reports a device without a camera', async () => {
    launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' });
    expect(await photoPicker.takePhoto()).toEqual({ status: 'unavailable' });
  });

  test('rejects on any other error', async () => {
    launchCamera.mockResolvedValue({ errorCode: 'others', errorMessage: 'Activity error' });
    await expect(photoPicker.takePhoto()).rejects.toThrow(FileReadError);
  });
});

describe('pickPhotos', () => {
  test('returns the photos without requesting a permission', async () => {
    expect(await photoPicker.pickPhotos()).toEqual([EXPECTED_FILE]);
    expect(request).not.toHaveBeenCalled();
  });

  test('passes the selection and size limits', async () => {
    await photoPicker.pickPhotos({ limit: 5, maxDimension: 600 });
    expect(launchImageLibrary).toHaveBeenCalledWith(
      expect.objectContaining({ selectionLimit: 5, maxWidth: 600, maxHeight: 600 }),
    );
  });

  test.each(['image/jpg', 'image/heic'])('reports re-encoded %s as JPEG', async type => {
    launchImageLibrary.mockResolvedValue({ assets: [{ ...ASSET, type }] });
    expect(await photoPicker.pickPhotos()).toEqual([EXPECTED_FILE]);
  });

  test('returns nothing on cancel', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });
    expect(await photoPicker.pickPhotos()).toEqual([]);
  });

  test('rejects when an iCloud download times out, which gives an asset without a size', async () => {
    launchImageLibrary.mockResolvedValue({ assets: [{ ...ASSET, fileSize: undefined }] });
    await expect(photoPicker.pickPhotos()).rejects.toThrow(FileReadError);
  });
});
