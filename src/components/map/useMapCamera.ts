import { useState } from 'react';
import type { Coordinates } from '@jobwren/domain/location/coordinates';
import { fitCamera, type MapInsets, type Size } from '../../utils/mapCamera';

interface CameraOptions {
  size: Size;
  insets?: MapInsets;
  /** Fitted at first, when the first of them arrive, and whenever `fitKey` changes. */
  fitPoints: Coordinates[];
  fitKey?: string;
}

/** Tracks where the map was last sent (`targetCamera`) and where it now is (`camera`). */
export function useMapCamera({ size, insets, fitPoints, fitKey }: CameraOptions) {
  const [targetCamera, setTargetCamera] = useState(() => fitCamera(fitPoints, size, insets));
  const [camera, setCamera] = useState(targetCamera);

  function fitTo(points: Coordinates[], zoomRange?: { min: number; max: number }) {
    const fitted = fitCamera(points, size, insets, zoomRange?.max);
    const next = { ...fitted, zoom: Math.max(fitted.zoom, zoomRange?.min ?? 0) };
    setTargetCamera(next);
    setCamera(next);
  }

  const currentFitKey = `${fitKey}/${fitPoints.length > 0}`;
  const [appliedFitKey, setAppliedFitKey] = useState(currentFitKey);
  if (currentFitKey !== appliedFitKey) {
    setAppliedFitKey(currentFitKey);
    if (fitPoints.length > 0) {
      fitTo(fitPoints);
    }
  }

  return { targetCamera, camera, setCamera, fitTo };
}
