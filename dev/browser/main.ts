import { AppRegistry } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { registerApp } from '../../App';
import { httpBackend } from '../../src/api/client';
import { createLocalPushGateway } from '../localPushGateway';
import { browserDevice } from './device';

// As on a phone, a tab that is not in view leaves the layout.
enableScreens();

const name = registerApp({
  device: { ...browserDevice, createPushGateway: createLocalPushGateway },
  connect: httpBackend,
  defaultServerUrl: `${location.origin}/api`,
});
AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });

navigator.serviceWorker.register('/offline.js');
