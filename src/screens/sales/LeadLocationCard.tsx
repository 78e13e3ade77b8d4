import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { findCoordinates } from '@jobwren/domain/location/coordinates';
import type { Row } from '@jobwren/domain/records/collections';
import { Surface, Txt } from '../../components/common';
import { MapPreview } from '../../components/map/MapPreview';
import { useGo } from '../../hooks/navigation';
import { colors } from '../../theme';

export function LeadLocationCard({ lead }: { lead: Row<'leads'> }) {
  const { t } = useTranslation();
  const navigation = useGo();
  const { id, title, address } = lead;
  const pin = findCoordinates(lead);
  return (
    <Surface
      title={t('sales.location.title')}
      action={{
        label: t(pin ? 'sales.location.change' : 'sales.location.set'),
        icon: MapPin,
        onPress: () => navigation.navigate('LeadLocation', { id }),
      }}
    >
      {!!address && <Txt selectable>{address}</Txt>}
      {!address && !pin && <Txt color={colors.quiet}>{t('sales.location.empty')}</Txt>}
      {pin && (
        <MapPreview
          {...pin}
          title={title}
          onPress={() => navigation.navigate('Place', { ...pin, title })}
        />
      )}
    </Surface>
  );
}
