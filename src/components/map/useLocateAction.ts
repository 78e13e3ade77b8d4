import { useState } from 'react';
import type { Coordinates } from '@jobwren/domain/location/coordinates';
import { useGetCurrentPosition } from '../../hooks/location';

/** State for a "my location" button. `hasFailed` is true after an attempt that found no position. */
export function useLocateAction(onLocated: (position: Coordinates) => void) {
  const getCurrentPosition = useGetCurrentPosition();
  const [hasFailed, setHasFailed] = useState(false);

  async function locateDevice() {
    setHasFailed(false);
    const position = await getCurrentPosition();
    if (position) {
      onLocated(position);
    } else {
      setHasFailed(true);
    }
  }

  return { locateDevice, hasFailed };
}
