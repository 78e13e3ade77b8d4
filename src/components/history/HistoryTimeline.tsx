import Phone from 'lucide-react-native/icons/phone';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { NoteKind } from '@jobwren/domain/messages/notes';
import type { TimelineParent } from '@jobwren/domain/messages/timeline';
import { useIsOffice } from '../../hooks/business';
import { useTimelineEntries } from '../../hooks/history';
import { colors } from '../../theme';
import { ActionButton, Inline, Stack, Surface, Txt } from '../common';
import { HistoryEntry } from './HistoryEntry';
import { NoteSheet } from './NoteSheet';

const PAGE_SIZE = 15;

/** A card with a record's history, newest first, and buttons to add a note or log a call. */
export function HistoryTimeline(parent: TimelineParent) {
  const { t } = useTranslation();
  const isOffice = useIsOffice();
  const entries = useTimelineEntries(parent);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const [noteKind, setNoteKind] = useState<NoteKind>();
  return (
    <Surface title={t('sales.history.title')}>
      <Inline wrap>
        <ActionButton
          grow
          look="tinted"
          icon={StickyNote}
          label={t('sales.history.add.note')}
          onPress={() => setNoteKind('note')}
        />
        {isOffice && (
          <ActionButton
            grow
            look="tinted"
            icon={Phone}
            label={t('sales.history.add.call')}
            onPress={() => setNoteKind('call')}
          />
        )}
      </Inline>
      <Stack gap="none">
        {entries.length === 0 && <Txt color={colors.quiet}>{t('sales.history.empty')}</Txt>}
        {entries.slice(0, visibleCount).map(entry => (
          <HistoryEntry
            key={entry.id}
            entry={entry}
            showParent={entry.parentId !== parent.parentId}
          />
        ))}
        {entries.length > visibleCount && (
          <ActionButton
            look="plain"
            label={t('sales.history.showMore')}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </Stack>
      {noteKind && <NoteSheet {...parent} kind={noteKind} onClose={() => setNoteKind(undefined)} />}
    </Surface>
  );
}
