// Debug builds for a phone start here.
import 'expo';
import { registerApp } from '../App';
import { httpBackend } from '../src/api/client';
import { nativeDevice } from '../src/device/native';
import { createLocalPushGateway } from './localPushGateway';

registerApp({
  device: { ...nativeDevice, createPushGateway: createLocalPushGateway },
  connect: httpBackend,
  defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL || 'http://localhost:4000',
});
