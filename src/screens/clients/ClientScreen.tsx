import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { findCoordinates } from '@jobwren/domain/location/coordinates';
import type { Row } from '@jobwren/domain/records/collections';
import { getBalanceOwing } from '@jobwren/domain/sales/clients';
import {
  LabelledFigure,
  Page,
  RoundButton,
  Surface,
  TwoColumns,
  WithRecord,
} from '../../components/common';
import { HistoryTimeline } from '../../components/history/HistoryTimeline';
import { MapPreview } from '../../components/map/MapPreview';
import { ContactCard } from '../../components/sales/ContactCard';
import { useFormats } from '../../hooks/business';
import { useRecords } from '../../hooks/local';
import { useGo, type ScreenProps } from '../../hooks/navigation';
import { ClientRecords } from './ClientRecords';
import { ClientSites } from './ClientSites';
import { DeleteClientButton } from './DeleteClientButton';

function ClientDetail({ client }: { client: Row<'clients'> }) {
  const { t } = useTranslation();
  const navigation = useGo();
  const { money } = useFormats();
  const { id, name, contactName, address, phone, email } = client;
  const balance = getBalanceOwing(useRecords('jobs', { clientId: id }));
  const pin = findCoordinates(client);
  const editClient = () => navigation.push('ClientForm', { id });
  return (
    <Page
      title={name}
      subtitle={t('clients.label')}
      actions={<RoundButton onBand icon={Pencil} label={t('clients.edit')} onPress={editClient} />}
    >
      <TwoColumns
        first={
          <>
            <Surface>
              <LabelledFigure label={t('clients.balanceOwing')} value={money(balance)} />
            </Surface>
            <ContactCard
              contactName={contactName}
              address={address}
              phone={phone}
              email={email}
              onEdit={editClient}
            >
              {pin && (
                <MapPreview
                  {...pin}
                  title={name}
                  onPress={() => navigation.navigate('Place', { ...pin, title: name })}
                />
              )}
            </ContactCard>
            <ClientSites clientId={id} />
            <ClientRecords clientId={id} />
          </>
        }
        second={
          <>
            <HistoryTimeline parentType="client" parentId={id} />
            <DeleteClientButton clientId={id} />
          </>
        }
      />
    </Page>
  );
}

export function ClientScreen({ route }: ScreenProps<'Client'>) {
  return (
    <WithRecord kind="clients" id={route.params.id}>
      {client => <ClientDetail client={client} />}
    </WithRecord>
  );
}
