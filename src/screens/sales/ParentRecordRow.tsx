import Building from 'lucide-react-native/icons/building';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useTranslation } from 'react-i18next';
import { Glyph, ItemRow } from '../../components/common';
import { useRecord } from '../../hooks/local';
import { useOpenRecord } from '../../hooks/openRecord';

const icons = { accounts: Building, clients: UserCheck };

/** A row that opens the account or the client that a record belongs to. */
export function ParentRecordRow({ kind, id }: { kind: keyof typeof icons; id: string }) {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();
  const record = useRecord(kind, id);
  return (
    record && (
      <ItemRow
        leading={<Glyph icon={icons[kind]} />}
        title={record.name}
        meta={[t(`sales.recordKinds.${kind}`)]}
        onPress={() => openRecord(kind, id)}
      />
    )
  );
}
