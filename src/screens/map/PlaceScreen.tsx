import { useMemo } from 'react';
import { Page } from '../../components/common';
import { formatCoordinates } from '../../components/map/format';
import { PinMap } from '../../components/map/PinMap';
import type { ScreenProps } from '../../hooks/navigation';

/** One pin on a full-screen map. */
export function PlaceScreen({ route }: ScreenProps<'Place'>) {
  const { title, lat, lng, radiusMetres } = route.params;
  const pins = useMemo(() => [{ id: 'place', title, lat, lng }], [title, lat, lng]);
  const center = { lat, lng };
  return (
    <Page title={title} subtitle={formatCoordinates(center)} layout="fill">
      <PinMap pins={pins} circle={radiusMetres ? { center, radiusMetres } : undefined} />
    </Page>
  );
}
