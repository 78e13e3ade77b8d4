// Sets up the runtime that Expo's native modules need.
import 'expo';
import { registerApp } from './App';
import { httpBackend } from './src/api/client';
import { nativeDevice } from './src/device/native';

registerApp({
  device: nativeDevice,
  connect: httpBackend,
  defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? '',
});
