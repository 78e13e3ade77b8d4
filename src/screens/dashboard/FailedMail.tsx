import MailX from 'lucide-react-native/icons/mail-x';
import { useTranslation } from 'react-i18next';
import { Glyph, ItemRow, Section } from '../../components/common';
import { useRecords } from '../../hooks/local';
import { useOpenRecord } from '../../hooks/openRecord';

export function FailedMail() {
  const { t } = useTranslation();
  const open = useOpenRecord();
  const failed = useRecords('mails', { status: 'failed' });
  return (
    failed.length > 0 && (
      <Section title={t('dashboard.failedMail')}>
        {failed.map(mail => (
          <ItemRow
            key={mail.id}
            leading={<Glyph icon={MailX} tone="danger" />}
            title={mail.to}
            meta={[mail.error]}
            onPress={() => open(mail.parentKind, mail.parentId)}
          />
        ))}
      </Section>
    )
  );
}
