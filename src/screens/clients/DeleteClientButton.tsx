import { noop } from 'es-toolkit';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { deleteClient } from '@jobwren/domain/sales/deletion';
import { say } from '@jobwren/domain/text/say';
import { ActionButton, DeleteButton, Stack, Txt } from '../../components/common';
import { useArchivedRecords } from '../../hooks/archivedRecords';
import { useRecords } from '../../hooks/local';

/** Disabled, with the reason, for a client whose deletion `deleteClient` would refuse. */
export function DeleteClientButton({ clientId }: { clientId: string }) {
  const { t } = useTranslation();
  const localJobs = useRecords('jobs', { clientId });
  const archivedJobs = useArchivedRecords('jobs', { where: { clientId } }).rows;
  if (localJobs.length === 0 && archivedJobs.length === 0) {
    return (
      <DeleteButton operation={deleteClient} id={clientId} warning={t('clients.deleteWarning')} />
    );
  }
  return (
    <Stack gap="xs">
      <ActionButton disabled look="danger" icon={Trash} label={deleteClient.title} onPress={noop} />
      <Txt variant="meta" center>
        {say('sales.clientHasJobs')}
      </Txt>
    </Stack>
  );
}
