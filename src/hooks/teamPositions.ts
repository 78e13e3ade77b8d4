import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { TeamPosition } from '@jobwren/domain/location/positions';
import { fetchTeamPositions } from '../api/positions';
import { useWorkspace } from './contexts';

const POLL_INTERVAL_MS = 10_000;
const NO_POSITIONS: TeamPosition[] = [];

function subscribeToAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Polls only while the screen is in view. Offline, it keeps the last positions that it fetched. */
export function useTeamPositions() {
  const { api } = useWorkspace();
  const isFocused = useIsFocused();
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  const { data, isError } = useQuery({
    queryKey: ['teamPositions'],
    queryFn: ({ signal }) => fetchTeamPositions(api, signal),
    enabled: isFocused && appState !== 'background',
    refetchInterval: POLL_INTERVAL_MS,
  });
  return { positions: data ?? NO_POSITIONS, isUnreachable: isError };
}
