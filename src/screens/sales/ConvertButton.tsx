import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Row } from '@jobwren/domain/records/collections';
import type { convertLead } from '@jobwren/domain/sales/conversion';
import { ActionButton, ChoiceSheet, useConfirm } from '../../components/common';
import { useDuplicates } from '../../hooks/duplicates';
import { usePerform } from '../../hooks/local';
import { useGo } from '../../hooks/navigation';

const NEW_CLIENT_OPTION = 'new';

interface ConvertButtonProps {
  operation: typeof convertLead;
  record: Row<'leads' | 'accounts'>;
  /** The name that a new client gets. */
  clientName: string;
}

/** Converts a lead or an account. A client with the same phone or email is offered first. */
export function ConvertButton({ operation, record, clientName }: ConvertButtonProps) {
  const { t } = useTranslation();
  const navigation = useGo();
  const confirm = useConfirm();
  const perform = usePerform();
  const matchingClients = useDuplicates(['clients'], record);
  const [isSelectingClient, setIsSelectingClient] = useState(false);

  async function convertRecord(clientId?: string) {
    navigation.push('Client', { id: await perform(operation, { id: record.id, clientId }) });
  }

  async function confirmConversion() {
    const isConfirmed = await confirm({
      title: t('common.question', { action: operation.title }),
      text: t('sales.conversion.newClient', { name: clientName }),
      yes: t('sales.conversion.confirm'),
    });
    if (isConfirmed) {
      await convertRecord();
    }
  }

  const clientOptions = matchingClients.map(({ id, title }) => ({
    value: id,
    label: title,
    detail: t('sales.conversion.matchHint'),
  }));
  return (
    <>
      <ActionButton
        grow
        look="tinted"
        label={operation.title}
        onPress={matchingClients.length > 0 ? () => setIsSelectingClient(true) : confirmConversion}
      />
      {isSelectingClient && (
        <ChoiceSheet
          title={t('sales.conversion.matchTitle')}
          options={[
            ...clientOptions,
            {
              value: NEW_CLIENT_OPTION,
              label: t('sales.conversion.createNew'),
              detail: clientName,
            },
          ]}
          chosen={[]}
          onChange={([option]) => convertRecord(option === NEW_CLIENT_OPTION ? undefined : option)}
          onClose={() => setIsSelectingClient(false)}
        />
      )}
    </>
  );
}
