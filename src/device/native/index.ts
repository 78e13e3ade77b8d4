// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Device } from '../device';
import { connectivity } from './connectivity';
import { DatePicker } from './DatePicker';
import { documentPicker } from './documentPicker';
import { fileSystem } from './fileSystem';
import { MapView } from './GoogleMapView';
import { keychain } from './keychain';
import { location } from './location';
import { photoPicker } from './photoPicker';
import { printer } from './printer';
import { sharing } from './sharing';

export const nativeDevice: Device = {
  keychain,
  openStorage: createAsyncStorage,
  connectivity,
  printer,
  sharing,
  photoPicker,
  documentPicker,
  fileSystem,
  DatePicker,
  location,
  MapView,
};
