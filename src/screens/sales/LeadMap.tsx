import { memoize } from 'es-toolkit';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { findCoordinates } from '@jobwren/domain/location/coordinates';
import type { Row } from '@jobwren/domain/records/collections';
import type { LeadStage } from '@jobwren/domain/sales/records';
import {
  Blank,
  FloatingAddButton,
  Stack,
  Txt,
  useIsWide,
  type Action,
} from '../../components/common';
import { PinMap } from '../../components/map/PinMap';
import { leadPill } from '../../components/records/statuses';
import { useFormats } from '../../hooks/business';
import { space } from '../../theme';
import { LeadCard } from '../map/cards/LeadCard';

function buildPins(leads: Row<'leads'>[]) {
  const getPill = memoize((stage: LeadStage) => leadPill({ stage }));
  return leads.flatMap(lead => {
    const coordinates = findCoordinates(lead);
    const { label: detail, tone } = getPill(lead.stage);
    return coordinates
      ? { ...coordinates, id: lead.id, title: lead.title, detail, tone, icon: TrendingUp }
      : [];
  });
}

export function LeadMap({ leads, addAction }: { leads: Row<'leads'>[]; addAction: Action }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const isWide = useIsWide();
  const [selectedId, setSelectedId] = useState<string>();
  const pins = useMemo(() => buildPins(leads), [leads]);
  const selectedPin = pins.find(pin => pin.id === selectedId);
  const unpinnedCount = leads.length - pins.length;
  const clearSelection = () => setSelectedId(undefined);
  if (pins.length === 0) {
    return (
      <>
        <Blank icon={MapPinOff} title={t('sales.map.noPins')} hint={t('sales.map.noPinsHint')} />
        <FloatingAddButton {...addAction} />
      </>
    );
  }
  return (
    <View style={[styles.container, isWide && styles.sideBySide]}>
      <Stack gap="sm" grow>
        {unpinnedCount > 0 && (
          <Txt variant="meta" center>
            {t('sales.map.unpinned', {
              count: unpinnedCount,
              formattedCount: formats.number(unpinnedCount),
            })}
          </Txt>
        )}
        <PinMap
          pins={pins}
          selectedId={selectedId}
          fitKey={String(pins.length)}
          onPinPress={pin => setSelectedId(pin.id)}
          onMapPress={clearSelection}
        />
      </Stack>
      {selectedPin ? (
        <LeadCard id={selectedPin.id} onClose={clearSelection} />
      ) : (
        <FloatingAddButton {...addAction} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, marginTop: space.sm },
  sideBySide: { flexDirection: 'row' },
});
