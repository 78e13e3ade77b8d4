import { createContext, useSyncExternalStore } from 'react';
import type { LocationTracker, TrackerState } from '../services/locationTracker';
import { useProvided } from './contexts';
import { useRemembered } from './remembered';

export type SharingStatus =
  'idle' | 'denied' | 'disabled' | 'unavailable' | 'searching' | 'sharing';

export const LocationTrackerContext = createContext<LocationTracker | null>(null);

export const useLocationTracker = () => useProvided(LocationTrackerContext);

/** The user's answer to the explanation screen, on this device. */
export const useLocationConsent = () =>
  useRemembered<'undecided' | 'accepted' | 'declined'>('locationConsent', 'undecided');

function getSharingStatus(state: TrackerState): SharingStatus {
  if (state.permission === 'blocked') {
    return 'denied';
  }
  if (!state.isClockedIn || !state.permission) {
    return 'idle';
  }
  if (!state.hasConsent) {
    return 'disabled';
  }
  if (state.permission !== 'granted') {
    return 'denied';
  }
  if (state.isUnavailable) {
    return 'unavailable';
  }
  return state.fix ? 'sharing' : 'searching';
}

function useTrackerState<T>(select: (state: TrackerState) => T): T {
  const tracker = useLocationTracker();
  return useSyncExternalStore(tracker.changed.subscribe, () => select(tracker.state));
}

export const useSharingStatus = () => useTrackerState(getSharingStatus);

/** The device's latest position while it is being shared, or null. */
export const useSharedPosition = () => useTrackerState(state => state.fix);
