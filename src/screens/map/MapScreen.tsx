import { useFocusEffect } from '@react-navigation/native';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Maximize from 'lucide-react-native/icons/maximize';
import Search from 'lucide-react-native/icons/search';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Coordinates } from '@jobwren/domain/location/coordinates';
import { Banner, Page, RoundButton, Stack, useIsWide } from '../../components/common';
import { LocateFailedBanner } from '../../components/map/LocateFailedBanner';
import { LocationSharingStatus } from '../../components/map/LocationSharingStatus';
import { MapButton } from '../../components/map/MapButton';
import { PinMap, type PinMapHandle } from '../../components/map/PinMap';
import { useLocateAction } from '../../components/map/useLocateAction';
import { useDevice } from '../../hooks/contexts';
import { useSharedPosition, useSharingStatus } from '../../hooks/locationSharing';
import { useTeamPositions } from '../../hooks/teamPositions';
import { space } from '../../theme';
import { PinCard } from './cards/PinCard';
import { EmptyMapNotice } from './EmptyMapNotice';
import { LayerChips } from './LayerChips';
import type { LayerPin } from './pins';
import { PinSearchSheet } from './PinSearchSheet';
import { TeamStrip } from './TeamStrip';
import { useLayers, useMapPins } from './useMapPins';

export function MapScreen() {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { MapView } = useDevice();
  const map = useRef<PinMapHandle>(null);
  const { visibleLayers } = useLayers();
  const team = useTeamPositions();
  const { pins, teamPins } = useMapPins(visibleLayers, team.positions);
  const [selectedPin, setSelectedPin] = useState<LayerPin>();
  const [isSearching, setIsSearching] = useState(false);

  const isDenied = useSharingStatus() === 'denied';
  const [locatedPosition, setLocatedPosition] = useState<Coordinates | null>(null);
  const ownPosition = useSharedPosition() ?? locatedPosition;
  const { locateDevice, hasFailed } = useLocateAction(position => {
    setLocatedPosition(position);
    map.current?.zoomTo(position);
  });
  // A single fix is out of date by the next visit to the tab.
  useFocusEffect(useCallback(() => setLocatedPosition(null), []));

  const closeCard = () => setSelectedPin(undefined);

  function selectPin(pin: LayerPin) {
    setSelectedPin(pin);
    map.current?.panTo(pin);
  }

  function zoomToPin(pin: LayerPin) {
    setSelectedPin(pin);
    map.current?.zoomTo(pin);
  }

  return (
    <Page
      title={t('common.tabs.Map')}
      subtitle={t('map.pinCount', { count: pins.length })}
      layout="fill"
      actions={
        <RoundButton
          onBand
          icon={Search}
          label={t('map.search')}
          onPress={() => setIsSearching(true)}
        />
      }
    >
      <LayerChips />
      <LocationSharingStatus style={styles.status} />
      <View style={[styles.fill, isWide && styles.columns]}>
        <View style={styles.fill}>
          <PinMap
            ref={map}
            pins={pins}
            selectedId={selectedPin?.id}
            ownPosition={ownPosition}
            fitKey={visibleLayers.join()}
            onPinPress={selectPin}
            onMapPress={closeCard}
          />
          {pins.length === 0 && !locatedPosition && <EmptyMapNotice />}
          {MapView && (
            <Stack gap="sm" style={styles.buttons}>
              <MapButton label={t('map.showMe')} icon={LocateFixed} onPress={locateDevice} />
              <MapButton
                label={t('map.showAll')}
                icon={Maximize}
                onPress={() => map.current?.fitAll()}
              />
            </Stack>
          )}
          <Stack gap="sm" style={styles.banners}>
            {hasFailed && !isDenied && <LocateFailedBanner />}
            {team.isUnreachable && visibleLayers.includes('team') && (
              <Banner tone="warning" text={t('map.teamOffline')} />
            )}
          </Stack>
        </View>
        {selectedPin && <PinCard key={selectedPin.id} pin={selectedPin} onClose={closeCard} />}
      </View>
      {teamPins.length > 0 && (isWide || !selectedPin) && (
        <TeamStrip pins={teamPins} onPinPress={zoomToPin} />
      )}
      {isSearching && (
        <PinSearchSheet pins={pins} onPinPress={zoomToPin} onClose={() => setIsSearching(false)} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flexDirection: 'row' },
  status: { borderRadius: 0, paddingHorizontal: space.lg },
  buttons: { position: 'absolute', top: space.md, right: space.md },
  // Clear of the Google logo, which must stay visible.
  banners: { position: 'absolute', left: space.lg, right: space.lg, bottom: space.xxl + space.sm },
});
