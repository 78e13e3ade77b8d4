import type { Coordinates } from '@jobwren/domain/location/coordinates';

/** `requestable`: the system prompt can still be shown. `blocked`: only Settings can grant it. */
export type LocationPermission = 'granted' | 'requestable' | 'blocked';

export interface LocationFix extends Coordinates {
  /** Radius of uncertainty, in metres. */
  accuracy: number;
}

export interface TrackingOptions {
  /** Text of the notification that Android shows while tracking runs. */
  notification: { title: string; text: string };
  /** Called as the device moves, and at least once a minute while it is stationary. */
  onFix(fix: LocationFix): void;
  /** Location services are off or have no signal. Tracking continues, and a fix may follow. */
  onUnavailable(): void;
}

export const LOCATION_TIMEOUT_MS = 10_000;

export interface DeviceLocation {
  checkPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Calls `listener` whenever the user may have changed location settings. Returns the unsubscribe function. */
  watchSettings(listener: () => void): () => void;
  openSettings(): Promise<void>;
  /** Requires permission. Resolves to null if there is no fix within `LOCATION_TIMEOUT_MS`. */
  getCurrentFix(): Promise<LocationFix | null>;
  /** Requires permission. Continues with the screen off, until `stopTracking`. */
  startTracking(options: TrackingOptions): Promise<void>;
  stopTracking(): Promise<void>;
}
