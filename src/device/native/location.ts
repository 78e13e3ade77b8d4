import { withTimeout } from 'es-toolkit';
import { AppState, Linking, Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  type PermissionStatus,
} from 'react-native-permissions';
import { colors } from '../../theme';
import {
  LOCATION_TIMEOUT_MS,
  type DeviceLocation,
  type LocationFix,
  type LocationPermission,
  type TrackingOptions,
} from '../location';
import { restartPositionWatch, subscribeToPositions } from './positionWatch';

const isAndroid = Platform.OS === 'android';
const SERVICE_START_TIMEOUT_MS = 10_000;

// Android 12 requires both in one request. A foreground service that starts while the app is in
// use does not need ACCESS_BACKGROUND_LOCATION.
const LOCATION_PERMISSIONS = isAndroid
  ? [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION, PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION]
  : [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE];

function toLocationPermission(results: Record<string, PermissionStatus>): LocationPermission {
  const statuses = Object.values(results);
  if (statuses.includes('granted')) {
    return 'granted';
  }
  return statuses.includes('denied') ? 'requestable' : 'blocked';
}

const checkPermission = async () => toLocationPermission(await checkMultiple(LOCATION_PERMISSIONS));

function watchForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      listener();
    }
  });
  return () => subscription.remove();
}

async function waitForForeground(): Promise<void> {
  if (AppState.currentState === 'background') {
    await new Promise<void>(resolve => {
      const unsubscribe = watchForeground(() => {
        unsubscribe();
        resolve();
      });
    });
  }
}

function getCurrentFix(): Promise<LocationFix | null> {
  return new Promise(resolve => {
    const timeout = setTimeout(() => finishRequest(null), LOCATION_TIMEOUT_MS);
    // Both platforms report "unavailable" while they are still acquiring a first fix.
    const unsubscribe = subscribeToPositions({
      mode: 'single',
      onFix: finishRequest,
      onUnavailable: () => {},
    });

    function finishRequest(fix: LocationFix | null) {
      clearTimeout(timeout);
      unsubscribe();
      resolve(fix);
    }
  });
}

/**
 * Keeps the process, its timers and its location access alive while the screen is off. Resolves
 * once the service is running, because Android crashes an app that stops it before then.
 */
function startForegroundService({ title, text }: TrackingOptions['notification']) {
  return new Promise<void>((resolve, reject) => {
    function runTask() {
      resolve();
      // The library stops the service when its task resolves, so this promise never does.
      return new Promise<void>(() => {});
    }
    BackgroundService.start(runTask, {
      taskName: 'LocationSharing',
      taskTitle: title,
      taskDesc: text,
      taskIcon: { name: 'ic_location_sharing', type: 'drawable' },
      color: colors.brand,
      foregroundServiceType: ['location'],
    }).catch(reject);
  });
}

let trackingSubscriptions: (() => void)[] = [];

export const location: DeviceLocation = {
  checkPermission,
  requestPermission: async () => toLocationPermission(await requestMultiple(LOCATION_PERMISSIONS)),
  watchSettings: watchForeground,
  getCurrentFix,

  async openSettings() {
    // With permission granted, the remaining cause is the device-wide location switch.
    if (isAndroid && (await checkPermission()) === 'granted') {
      await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
    } else {
      await openSettings('application');
    }
  },

  async startTracking({ notification, onFix, onUnavailable }) {
    if (isAndroid) {
      // Android 13 hides the notification without this permission. The service runs either way.
      await requestNotifications();
    }
    // Neither platform lets tracking begin in the background.
    await waitForForeground();
    if (isAndroid) {
      await withTimeout(() => startForegroundService(notification), SERVICE_START_TIMEOUT_MS);
    }
    trackingSubscriptions = [
      subscribeToPositions({ mode: 'tracking', onFix, onUnavailable }),
      // A watch does not resume after iOS pauses it, or if it started with location switched off.
      watchForeground(restartPositionWatch),
    ];
  },

  async stopTracking() {
    trackingSubscriptions.forEach(unsubscribe => unsubscribe());
    trackingSubscriptions = [];
    if (isAndroid) {
      await BackgroundService.stop();
    }
  },
};
