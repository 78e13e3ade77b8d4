import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Glyph, ItemRow, Section } from '../../components/common';
import { usePagedRows } from '../../components/common/usePagedRows';
import { getSiteTitle, useSites } from '../../hooks/clients';
import { useGo } from '../../hooks/navigation';

const PAGE_SIZE = 5;

export function ClientSites({ clientId }: { clientId: string }) {
  const { t } = useTranslation();
  const navigation = useGo();
  const { visibleRows, showMoreButton } = usePagedRows(useSites(clientId), PAGE_SIZE);
  return (
    <Section
      title={t('clients.sites.title')}
      empty={t('clients.sites.empty')}
      action={{
        label: t('clients.sites.add'),
        icon: Plus,
        onPress: () => navigation.navigate('SiteForm', { clientId }),
      }}
    >
      {visibleRows.map(site => (
        <ItemRow
          key={site.id}
          leading={<Glyph icon={MapPin} />}
          title={getSiteTitle(site)}
          meta={[site.name && site.address, site.accessNotes]}
          onPress={() => navigation.navigate('SiteForm', { clientId, id: site.id })}
        />
      ))}
      {showMoreButton}
    </Section>
  );
}
