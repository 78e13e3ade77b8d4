import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  findCoordinates,
  type Coordinates,
  type OptionalCoordinates,
} from '@jobwren/domain/location/coordinates';
import { useDevice } from '../../hooks/contexts';
import type { Binding } from '../../hooks/forms';
import { space } from '../../theme';
import { ActionButton, Inline, Stack } from '../common';
import { Labelled, useField } from '../form/Labelled';
import { LocateFailedBanner } from './LocateFailedBanner';
import { MapButton } from './MapButton';
import { MapPreview } from './MapPreview';
import { PinPickerSheet } from './PinPickerSheet';
import { useLocateAction } from './useLocateAction';

interface PinFieldProps {
  label: string;
  hint?: string;
  lat: Binding;
  lng: Binding;
  /** Where the map opens while there is no pin, such as a task's job. */
  near?: OptionalCoordinates | null;
  /** Draws a circle around the pin, such as a job's alert radius. */
  radiusMetres?: number | null;
}

/** Sets a form's `lat` and `lng` by a tap on the map, or from the device's position. */
export function PinField({ label, hint, lat, lng, near, radiusMetres }: PinFieldProps) {
  const { t } = useTranslation();
  const { MapView } = useDevice();
  const latField = useField<number | null>(lat);
  const lngField = useField<number | null>(lng);
  const [isPicking, setIsPicking] = useState(false);
  const { locateDevice, hasFailed } = useLocateAction(setPin);
  const pin = findCoordinates({ lat: latField.value, lng: lngField.value });
  const openPicker = () => setIsPicking(true);
  const removeAction = { label: t('map.removePin'), icon: X, onPress: () => setPin(null) };

  function setPin(coordinates: Coordinates | null) {
    latField.change(coordinates?.lat ?? null);
    lngField.change(coordinates?.lng ?? null);
  }

  return (
    <Labelled label={label} hint={hint} error={latField.error ?? lngField.error}>
      <Stack gap="sm">
        {pin && (
          <View>
            <MapPreview {...pin} title={label} radiusMetres={radiusMetres} onPress={openPicker} />
            {MapView && (
              <View style={styles.remove}>
                <MapButton {...removeAction} />
              </View>
            )}
          </View>
        )}
        <Inline wrap>
          {MapView ? (
            <ActionButton
              grow
              look="tinted"
              icon={MapPin}
              label={t(pin ? 'map.movePin' : 'map.placePin')}
              onPress={openPicker}
            />
          ) : (
            pin && <ActionButton grow look="tinted" {...removeAction} />
          )}
          <ActionButton
            grow
            look="tinted"
            icon={LocateFixed}
            label={t('map.useMyLocation')}
            onPress={locateDevice}
          />
        </Inline>
        {hasFailed && <LocateFailedBanner />}
      </Stack>
      {isPicking && (
        <PinPickerSheet
          title={label}
          value={pin}
          near={findCoordinates(near)}
          radiusMetres={radiusMetres}
          onPick={setPin}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  remove: { position: 'absolute', top: space.sm, right: space.sm },
});
