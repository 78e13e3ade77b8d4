import { isEqual } from 'es-toolkit';
import { useMemo, useState } from 'react';
import type { Coordinates } from '@jobwren/domain/location/coordinates';
import { fitCamera, type Camera, type Size } from '../../utils/mapCamera';

/**
 * Tracks where the map was last sent (`targetCamera`) and where it now is (`camera`). It keeps
 * `fitPoints` in view until the map is moved elsewhere, and again once `fitKey` changes.
 */
export function useMapCamera(size: Size, fitPoints: Coordinates[], fitKey?: string) {
  const fittedCamera = useMemo(() => fitCamera(fitPoints, size), [fitPoints, size]);
  const fittedState = { targetCamera: fittedCamera, camera: fittedCamera, isFitting: true, fitKey };
  const [state, setState] = useState(fittedState);

  const isFitOutdated = state.isFitting && !isEqual(state.targetCamera, fittedCamera);
  if (fitPoints.length > 0 && (isFitOutdated || fitKey !== state.fitKey)) {
    setState(fittedState);
  }

  return {
    targetCamera: state.targetCamera,
    camera: state.camera,
    // A new object, because the map ignores a target that it has already received.
    fitAll: () => setState({ ...fittedState, targetCamera: { ...fittedCamera } }),
    moveCamera: (camera: Camera) =>
      setState({ targetCamera: camera, camera, isFitting: false, fitKey }),
    handleCameraChange: (camera: Camera, isGesture: boolean) =>
      setState(previous => ({ ...previous, camera, isFitting: previous.isFitting && !isGesture })),
  };
}
