import { memoize } from 'es-toolkit';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { findCoordinates } from '@jobwren/domain/location/coordinates';
import type { Row } from '@jobwren/domain/records/collections';
import type { LeadStage } from '@jobwren/domain/sales/records';
import { Blank, Txt } from '../../components/common';
import { PinMap } from '../../components/map/PinMap';
import { leadPill } from '../../components/records/statuses';
import { LeadRow } from '../../components/sales/LeadRow';
import { useFormats } from '../../hooks/business';
import { space } from '../../theme';

const ADD_BUTTON_CLEARANCE = 84;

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

export function LeadMap({ leads }: { leads: Row<'leads'>[] }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const [selectedId, setSelectedId] = useState<string>();
  const pins = useMemo(() => buildPins(leads), [leads]);
  const selectedLead = leads.find(lead => lead.id === selectedId);
  const unpinnedCount = leads.length - pins.length;
  if (pins.length === 0) {
    return (
      <Blank icon={MapPinOff} title={t('sales.map.noPins')} hint={t('sales.map.noPinsHint')} />
    );
  }
  return (
    <View style={styles.map}>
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
        onMapPress={() => setSelectedId(undefined)}
      />
      {selectedLead && (
        <View style={styles.selectedLead}>
          <LeadRow card lead={selectedLead} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, gap: space.sm, marginTop: space.sm },
  selectedLead: {
    position: 'absolute',
    bottom: ADD_BUTTON_CLEARANCE,
    left: space.lg,
    right: space.lg,
  },
});
