import {
  LOCATION_TIMEOUT_MS,
  type DeviceLocation,
  type LocationFix,
} from '../../src/device/location';
import { flash } from '../../src/hooks/feedback';

const PERMISSIONS = { granted: 'granted', prompt: 'requestable', denied: 'blocked' } as const;
const STATIONARY_INTERVAL_MS = 30_000;

const queryPermission = () => navigator.permissions.query({ name: 'geolocation' });

const toFix = ({ coords }: GeolocationPosition): LocationFix => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracy: coords.accuracy,
});

const requestPosition = () =>
  new Promise<GeolocationPosition>((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject, { timeout: LOCATION_TIMEOUT_MS }),
  );

/** A browser's watch reports changes only, so its latest fix stays current until it reports again. */
let trackedFix: LocationFix | null = null;
let stopWatch = () => {};

export const browserLocation: DeviceLocation = {
  checkPermission: async () => PERMISSIONS[(await queryPermission()).state],

  // A browser prompts only as part of a position request.
  requestPermission: () =>
    requestPosition().then(
      () => 'granted',
      (error: GeolocationPositionError) =>
        error.code === error.PERMISSION_DENIED ? 'blocked' : 'granted',
    ),

  watchSettings(listener) {
    const subscription = new AbortController();
    queryPermission().then(status =>
      status.addEventListener('change', () => listener(), { signal: subscription.signal }),
    );
    return () => subscription.abort();
  },

  // A page cannot open the browser's settings.
  openSettings: async () =>
    flash('Allow location for this site, from the icon in the address bar.', 'info'),

  getCurrentFix: async () => trackedFix ?? requestPosition().then(toFix, () => null),

  async startTracking({ onFix, onUnavailable }) {
    const watchId = navigator.geolocation.watchPosition(
      position => {
        trackedFix = toFix(position);
        onFix(trackedFix);
      },
      () => {
        trackedFix = null;
        onUnavailable();
      },
    );
    const interval = setInterval(() => trackedFix && onFix(trackedFix), STATIONARY_INTERVAL_MS);
    stopWatch = () => {
      navigator.geolocation.clearWatch(watchId);
      clearInterval(interval);
      trackedFix = null;
    };
  },

  stopTracking: async () => stopWatch(),
};
