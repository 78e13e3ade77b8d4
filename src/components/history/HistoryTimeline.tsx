import Phone from 'lucide-react-native/icons/phone';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { NoteKind } from '@jobwren/domain/messages/notes';
import type { TimelineParent } from '@jobwren/domain/messages/timeline';
import { useIsOffice } from '../../hooks/business';
import { useTimeline } from '../../hooks/history';
import { colors } from '../../theme';
import {
  ActionButton,
  ArchiveFooter,
  Inline,
  ShowMoreButton,
  Stack,
  Surface,
  Txt,
} from '../common';
import { HistoryEntry } from './HistoryEntry';
import { NoteSheet } from './NoteSheet';

/** A card with a record's history, newest first, and buttons to add a note or log a call. */
export function HistoryTimeline(parent: TimelineParent) {
  const { t } = useTranslation();
  const isOffice = useIsOffice();
  const { rows: entries, showMore, archive } = useTimeline(parent);
  const [noteKind, setNoteKind] = useState<NoteKind>();
  return (
    <Surface title={t('history.title')}>
      <Inline wrap>
        <ActionButton
          grow
          look="tinted"
          icon={StickyNote}
          label={t('history.add.note')}
          onPress={() => setNoteKind('note')}
        />
        {isOffice && (
          <ActionButton
            grow
            look="tinted"
            icon={Phone}
            label={t('history.add.call')}
            onPress={() => setNoteKind('call')}
          />
        )}
      </Inline>
      <Stack gap="none">
        {entries.length === 0 && <Txt color={colors.quiet}>{t('history.empty')}</Txt>}
        {entries.map(entry => (
          <HistoryEntry
            key={entry.id}
            entry={entry}
            showParent={entry.parentId !== parent.parentId}
          />
        ))}
        {showMore ? <ShowMoreButton onPress={showMore} /> : <ArchiveFooter archive={archive} />}
      </Stack>
      {noteKind && <NoteSheet {...parent} kind={noteKind} onClose={() => setNoteKind(undefined)} />}
    </Surface>
  );
}
