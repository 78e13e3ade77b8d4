import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  Banner,
  dotted,
  Inline,
  Surface,
  Txt,
  useConfirm,
} from '../../components/common';
import { useFormats } from '../../hooks/business';
import { useWorkspace } from '../../hooks/contexts';
import { useLocal } from '../../hooks/local';
import { useGo } from '../../hooks/navigation';
import { openableKinds, useOpenRecord } from '../../hooks/openRecord';
import type { Entry } from '../../services/outbox';
import { findSubject, getRemedies, titleOf, typedFields } from './writes';

export function RefusedWrite({ entry, held }: { entry: Entry; held: Entry[] }) {
  const { t } = useTranslation();
  const [confirm, go, formats] = [useConfirm(), useGo(), useFormats()];
  const { replica, outbox } = useWorkspace();
  const openRecord = useOpenRecord();
  const subject = useLocal(['writeSubject', entry.write.id], records =>
    findSubject(entry, records, openableKinds),
  );
  const { canFix, canRetry } = getRemedies(entry);
  const typedText = dotted(...typedFields(entry).map(([, value]) => value));

  async function discard() {
    if (
      await confirm({
        title: t('more.discardTitle'),
        text: t('more.discardText'),
        yes: t('more.discard'),
        destructive: true,
      })
    ) {
      await outbox.drop([entry]);
    }
  }

  return (
    <Surface title={titleOf(entry)}>
      <Txt>{dotted(entry.subject, formats.dayAndTime(entry.write.updatedAt))}</Txt>
      <Banner tone="danger" text={entry.problem?.detail ?? ''} />
      {!canFix && !!typedText && <Txt selectable>{t('more.typed', { text: typedText })}</Txt>}
      {held.length > 0 && (
        <Txt variant="meta">
          {t('more.held', { count: held.length, titles: held.map(titleOf).join(', ') })}
        </Txt>
      )}
      <Inline wrap>
        <ActionButton grow look="danger" label={t('more.discard')} onPress={discard} />
        {subject && (
          <ActionButton
            grow
            look={canRetry ? 'tinted' : 'solid'}
            label={t('more.open')}
            onPress={() => openRecord(subject.kind, subject.id)}
          />
        )}
        {canFix && (
          <ActionButton
            grow
            look="tinted"
            label={t('more.fix')}
            onPress={() => go.navigate('FixWrite', { writeId: entry.write.id })}
          />
        )}
        {canRetry && (
          <ActionButton grow label={t('common.retry')} onPress={() => replica.retry(entry)} />
        )}
      </Inline>
    </Surface>
  );
}
