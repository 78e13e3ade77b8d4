import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Blank, Waiting } from '../../components/common';
import { cardStyle } from '../../components/common/Surface';
import { useIsOffice } from '../../hooks/business';
import { useSyncState } from '../../hooks/sync';
import { space } from '../../theme';
import { useLayers } from './useMapPins';

export function EmptyMapNotice() {
  const { t } = useTranslation();
  const { loaded, online } = useSyncState();
  const { availableLayers, visibleLayers } = useLayers();
  const hint = t(useIsOffice() ? 'map.emptyHintOffice' : 'map.emptyHintField');
  const text =
    visibleLayers.length < availableLayers.length
      ? { title: t('map.emptyLayers'), hint: t('map.emptyLayersHint') }
      : { title: t('map.empty'), hint };
  return (
    <View style={styles.overlay}>
      <View style={cardStyle}>
        {!loaded && online ? <Waiting /> : <Blank icon={MapPin} {...text} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: space.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
