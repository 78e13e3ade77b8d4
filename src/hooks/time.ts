import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { dayOf } from '@jobwren/domain/time/zone';
import { CurrentAccountContext, useProvided } from './contexts';

/** Timers pause in the background, so `onTick` also runs when the app state changes. */
function subscribeToTicks(onTick: () => void, intervalSeconds = 60): () => void {
  const timer = setInterval(onTick, intervalSeconds * 1000);
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** The current instant. Its component re-renders every `intervalSeconds`, so keep that one small. */
export function useNow(intervalSeconds = 60): string {
  const [now, setNow] = useState(() => new Date().toISOString());
  useEffect(
    () => subscribeToTicks(() => setNow(new Date().toISOString()), intervalSeconds),
    [intervalSeconds],
  );
  return now;
}

/** Today's date in `timeZone`. Re-renders only when the date changes. */
export const useCurrentDay = (timeZone: string) =>
  useSyncExternalStore(subscribeToTicks, () => dayOf(new Date().toISOString(), timeZone));

/** Today's date in the business's time zone. */
export const useToday = () => useProvided(CurrentAccountContext).today;
