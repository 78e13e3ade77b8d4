import { useQuery } from '@tanstack/react-query';
import { useCallback, useId } from 'react';
import { findCoordinates, type Coordinates } from '@jobwren/domain/location/coordinates';
import { useDevice } from './contexts';

/**
 * Returns a function that reads the device's position, prompting for permission if it still can.
 * That function resolves to null if permission is refused or the request times out.
 */
export function useGetCurrentPosition(): () => Promise<Coordinates | null> {
  const { location } = useDevice();
  return useCallback(async () => {
    const checked = await location.checkPermission();
    const permission = checked === 'requestable' ? await location.requestPermission() : checked;
    return permission === 'granted' ? findCoordinates(await location.getCurrentFix()) : null;
  }, [location]);
}

/** Reads the position once, on mount, so that a form can tag its record without waiting on Save. */
export function useCurrentPosition({ enabled = true } = {}) {
  const getCurrentPosition = useGetCurrentPosition();
  const { data, isFetching } = useQuery({
    queryKey: ['currentPosition', useId()],
    queryFn: getCurrentPosition,
    enabled,
    staleTime: Infinity,
    gcTime: 0,
  });
  return { position: data ?? null, isLocating: isFetching };
}
