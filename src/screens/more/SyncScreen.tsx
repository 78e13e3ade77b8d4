import CloudCheck from 'lucide-react-native/icons/cloud-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { ActionButton, Banner, Blank, ItemRow, Page, Section } from '../../components/common';
import { UploadList } from '../../components/files/UploadList';
import { useFormats } from '../../hooks/business';
import { useWorkspace } from '../../hooks/contexts';
import { useRefusedWrites, useSyncState } from '../../hooks/sync';
import { RefusedWrite } from './RefusedWrite';
import { titleOf } from './writes';

const MOST_SHOWN = 50;

export function SyncScreen() {
  const { t } = useTranslation();
  const { exchange, syncer, replica, outbox } = useWorkspace();
  const { dayAndTime } = useFormats();
  const { online, unsent, refused: refusedCount } = useSyncState();
  const refused = useRefusedWrites();
  return (
    <Page
      title={t('more.sync')}
      layout="form"
      footer={
        <ActionButton
          look="tinted"
          icon={RefreshCw}
          label={t('more.syncNow')}
          onPress={() => syncer.syncNow()}
        />
      }
    >
      {!online && <Banner tone="warning" text={t('more.offlineHint')} />}
      {refused.length > 1 && (
        <Banner
          text={t('more.refusedCount', { count: refused.length })}
          action={{ label: t('more.retryAll'), onPress: () => replica.retryAll(outbox.refused) }}
        />
      )}
      {refused.slice(0, MOST_SHOWN).map(item => (
        <RefusedWrite key={item.entry.order} {...item} />
      ))}
      <UploadList />
      {exchange.unsent.length > 0 && (
        <Section title={t('more.waiting')}>
          {exchange.unsent.slice(0, MOST_SHOWN).map(entry => (
            <ItemRow
              key={entry.order}
              title={titleOf(entry)}
              meta={[entry.subject, dayAndTime(entry.write.updatedAt)]}
            />
          ))}
        </Section>
      )}
      {unsent + refusedCount === 0 && (
        <Blank icon={CloudCheck} title={t('more.allSent')} hint={t('more.allSentHint')} />
      )}
    </Page>
  );
}
