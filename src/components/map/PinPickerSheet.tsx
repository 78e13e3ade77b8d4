import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { findCoordinates, type Coordinates } from '@jobwren/domain/location/coordinates';
import { useLocal } from '../../hooks/local';
import { radius, space } from '../../theme';
import { ActionButton, Sheet, Txt } from '../common';
import { LocateFailedBanner } from './LocateFailedBanner';
import { MapButton } from './MapButton';
import { PinMap, type PinMapHandle } from './PinMap';
import { useLocateAction } from './useLocateAction';

interface PinPickerSheetProps {
  title: string;
  value: Coordinates | null;
  /** Where the map opens while there is no pin. Defaults to the area of the business's other pins. */
  near?: Coordinates | null;
  radiusMetres?: number | null;
  onPick(coordinates: Coordinates): unknown;
  onClose(): void;
}

/** Radius of the circle that marks `near`, as a point of reference. */
const REFERENCE_RADIUS_METRES = 25;

const useBusinessArea = () =>
  useLocal(['businessArea'], records =>
    [...records.list('jobs'), ...records.list('leads')].flatMap(
      record => findCoordinates(record) ?? [],
    ),
  );

export function PinPickerSheet({
  title,
  value,
  near,
  radiusMetres,
  onPick,
  onClose,
}: PinPickerSheetProps) {
  const { t } = useTranslation();
  const map = useRef<PinMapHandle>(null);
  const businessArea = useBusinessArea();
  const [picked, setPicked] = useState(value);
  const pins = useMemo(() => (picked ? [{ ...picked, id: 'picked', title }] : []), [picked, title]);
  const { locateDevice, hasFailed } = useLocateAction(position => {
    setPicked(position);
    map.current?.zoomTo(position);
  });
  const initialCenter = value ?? near;
  const referenceCircle =
    near && !radiusMetres ? { center: near, radiusMetres: REFERENCE_RADIUS_METRES } : undefined;

  function confirmPin() {
    onClose();
    return picked && onPick(picked);
  }

  return (
    <Sheet title={title} scrollable={false} onClose={onClose}>
      <Txt variant="meta">
        {t(picked ? 'map.tapToMove' : 'map.tapToPlace')}{' '}
        {referenceCircle && t('map.circleMarksSite')}
      </Txt>
      <View style={[styles.map, { height: useWindowDimensions().height }]}>
        <PinMap
          ref={map}
          pins={pins}
          circle={picked && radiusMetres ? { center: picked, radiusMetres } : referenceCircle}
          fitPoints={initialCenter ? [initialCenter] : businessArea}
          onMapPress={setPicked}
        />
        <View style={styles.locate}>
          <MapButton label={t('map.useMyLocation')} icon={LocateFixed} onPress={locateDevice} />
        </View>
      </View>
      {hasFailed && <LocateFailedBanner />}
      <ActionButton label={t('map.usePin')} disabled={!picked} onPress={confirmPin} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  map: { flexShrink: 1, borderRadius: radius.card, overflow: 'hidden' },
  locate: { position: 'absolute', top: space.md, right: space.md },
});
