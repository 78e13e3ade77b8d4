import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getCircleBounds, type Coordinates } from '@jobwren/domain/location/coordinates';
import { useDevice } from '../../hooks/contexts';
import { colors, radius } from '../../theme';
import { Banner, Tappable } from '../common';
import { formatCoordinates } from './format';
import { PinMap } from './PinMap';

interface MapPreviewProps extends Coordinates {
  title: string;
  /** Draws a circle around the pin, such as a job's alert radius. */
  radiusMetres?: number | null;
  onPress?(): unknown;
}

/** A small fixed map of one pin, safe to place in a scrolling page. */
export function MapPreview({ lat, lng, title, radiusMetres, onPress }: MapPreviewProps) {
  const { t } = useTranslation();
  const { MapView } = useDevice();
  const pins = useMemo(() => [{ id: 'preview', lat, lng, title }], [lat, lng, title]);
  const center = { lat, lng };
  if (!MapView) {
    return <Banner tone="neutral" text={t('map.noKeyPin', { at: formatCoordinates(center) })} />;
  }
  const map = (
    <View style={styles.map}>
      <PinMap
        pins={pins}
        interactive={false}
        circle={radiusMetres ? { center, radiusMetres } : undefined}
        fitPoints={radiusMetres ? getCircleBounds(center, radiusMetres) : pins}
        fitKey={[lat, lng, radiusMetres].join()}
      />
    </View>
  );
  return onPress ? (
    <Tappable aria-label={t('map.openMap', { title })} onPress={onPress}>
      {map}
    </Tappable>
  ) : (
    map
  );
}

const styles = StyleSheet.create({
  map: {
    height: 168,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
