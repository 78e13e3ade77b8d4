import { findCoordinates, type OptionalCoordinates } from '@jobwren/domain/location/coordinates';
import { Surface } from '../../components/common';
import { MapPreview } from '../../components/map/MapPreview';
import { useGo } from '../../hooks/navigation';

/** A map of the coordinates of `record`. Renders nothing if it has none. */
export function LocationCard({ title, record }: { title: string; record: OptionalCoordinates }) {
  const go = useGo();
  const coordinates = findCoordinates(record);
  return (
    coordinates && (
      <Surface title={title}>
        <MapPreview
          {...coordinates}
          title={title}
          onPress={() => go.navigate('Place', { ...coordinates, title })}
        />
      </Surface>
    )
  );
}
