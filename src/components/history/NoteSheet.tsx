import { useTranslation } from 'react-i18next';
import { addNote, type NoteKind } from '@jobwren/domain/messages/notes';
import type { TimelineParent } from '@jobwren/domain/messages/timeline';
import { useEntryForm } from '../../hooks/forms';
import { usePerform } from '../../hooks/local';
import { ActionButton, Banner, Sheet } from '../common';
import { TextField } from '../form';

interface NoteSheetProps extends TimelineParent {
  kind: NoteKind;
  onClose(): void;
}

export function NoteSheet({ parentType, parentId, kind, onClose }: NoteSheetProps) {
  const { t } = useTranslation();
  const perform = usePerform();
  const form = useEntryForm({
    initial: { text: '' },
    draftKey: `history/${parentId}/${kind}`,
    async submit({ text }) {
      await perform(addNote, { parentType, parentId, kind, text });
      onClose();
    },
  });
  return (
    <Sheet title={t(`history.add.${kind}`)} onClose={onClose}>
      <TextField
        {...form.field('text')}
        label={t(`history.prompts.${kind}`)}
        kind="long"
        autoFocus
      />
      {!!form.failure && <Banner tone="danger" text={form.failure} />}
      <ActionButton label={t('common.save')} onPress={form.submit} />
    </Sheet>
  );
}
