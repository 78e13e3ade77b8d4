import Geolocation, {
  type GeolocationOptions,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import type { TrackingOptions } from '../location';

// Single fixes and tracking share one native watch, because `getCurrentPosition` is unsafe in
// geolocation 3.4.0: on iOS it ends a running watch, and with Play Services it ignores `timeout`.

interface Subscriber extends Pick<TrackingOptions, 'onFix' | 'onUnavailable'> {
  mode: 'single' | 'tracking';
}

const MAX_FIX_AGE_MS = 30_000;

// `distanceFilter: 0` keeps fixes coming while the device is stationary.
const COMMON_OPTIONS = { distanceFilter: 0, maximumAge: MAX_FIX_AGE_MS };

const SINGLE_FIX_OPTIONS = { ...COMMON_OPTIONS, enableHighAccuracy: true, interval: 1000 };

// To save battery, iOS uses 100-metre accuracy. Android's low-accuracy mode is only city-level,
// so it uses a long interval instead.
const TRACKING_OPTIONS: GeolocationOptions =
  Platform.OS === 'ios'
    ? { ...COMMON_OPTIONS, enableHighAccuracy: false }
    : { ...COMMON_OPTIONS, enableHighAccuracy: true, interval: 30_000, fastestInterval: 15_000 };

const subscribers = new Set<Subscriber>();
let watchId: number | undefined;

const hasSubscriber = (mode: Subscriber['mode']) =>
  [...subscribers].some(subscriber => subscriber.mode === mode);

function emitFix({ coords, timestamp }: GeolocationResponse): void {
  // iOS ignores `maximumAge` in a watch, and first delivers its cached fix, however old.
  if (Platform.OS === 'ios' && Date.now() - timestamp > MAX_FIX_AGE_MS) {
    return;
  }
  const fix = { lat: coords.latitude, lng: coords.longitude, accuracy: coords.accuracy };
  subscribers.forEach(subscriber => subscriber.onFix(fix));
}

function emitUnavailable(): void {
  subscribers.forEach(subscriber => subscriber.onUnavailable());
}

/** Replaces the native watch with one that suits the current subscribers, if there are any. */
export function restartPositionWatch(): void {
  if (watchId !== undefined) {
    Geolocation.clearWatch(watchId);
    watchId = undefined;
  }
  if (subscribers.size === 0) {
    return;
  }
  // On iOS the library ignores `enableBackgroundLocationUpdates`. It enables background updates
  // only as part of its own request for "always" authorization.
  const needsBackgroundUpdates = Platform.OS === 'ios' && hasSubscriber('tracking');
  Geolocation.setRNConfiguration({
    skipPermissionRequests: !needsBackgroundUpdates,
    authorizationLevel: needsBackgroundUpdates ? 'always' : 'whenInUse',
    locationProvider: 'playServices',
  });
  const options = hasSubscriber('single') ? SINGLE_FIX_OPTIONS : TRACKING_OPTIONS;
  watchId = Geolocation.watchPosition(emitFix, emitUnavailable, options);
}

/** Returns the unsubscribe function. */
export function subscribeToPositions(subscriber: Subscriber): () => void {
  subscribers.add(subscriber);
  restartPositionWatch();
  return () => {
    subscribers.delete(subscriber);
    restartPositionWatch();
  };
}
