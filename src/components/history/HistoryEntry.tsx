import type { LucideIcon } from 'lucide-react-native';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import GitMerge from 'lucide-react-native/icons/git-merge';
import Phone from 'lucide-react-native/icons/phone';
import Receipt from 'lucide-react-native/icons/receipt';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Trash from 'lucide-react-native/icons/trash';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { canDeleteNote, deleteNote } from '@jobwren/domain/messages/notes';
import type { Row } from '@jobwren/domain/records/collections';
import { useFormats, useMe } from '../../hooks/business';
import { useLocal, usePerform, useRecord } from '../../hooks/local';
import { colors, size, space, type Tone } from '../../theme';
import { dotted, Glyph, Inline, Stack, Tappable, Txt, useConfirmDeletion } from '../common';

const glyphs: Record<Row<'history'>['kind'], { icon: LucideIcon; tone: Tone }> = {
  note: { icon: StickyNote, tone: 'neutral' },
  call: { icon: Phone, tone: 'good' },
  stage: { icon: TrendingUp, tone: 'teal' },
  quote: { icon: FileText, tone: 'violet' },
  order: { icon: ShoppingCart, tone: 'teal' },
  invoice: { icon: Receipt, tone: 'info' },
  status: { icon: Flag, tone: 'teal' },
  conflict: { icon: GitMerge, tone: 'warning' },
};

function DeleteNoteButton({ id }: { id: string }) {
  const confirmDeletion = useConfirmDeletion();
  const perform = usePerform();

  async function deleteIfConfirmed() {
    if (await confirmDeletion(deleteNote.title)) {
      await perform(deleteNote, { id });
    }
  }

  return (
    <Tappable aria-label={deleteNote.title} onPress={deleteIfConfirmed} style={styles.deleteButton}>
      <Trash size={16} color={colors.quiet} />
    </Tappable>
  );
}

interface HistoryEntryProps {
  entry: Row<'history'>;
  /** Names the lead, job or quote of the entry, for a timeline that merges several records. */
  showParent: boolean;
}

export function HistoryEntry({ entry, showParent }: HistoryEntryProps) {
  const { t } = useTranslation();
  const { date, time } = useFormats();
  const me = useMe();
  const { id, parentId, kind, at } = entry;
  const author = useRecord('users', entry.isAutomatic ? null : entry.userId);
  // Operations run on the local copy, so an entry that was only paged in cannot be deleted.
  const isLocal = !!useRecord('history', id);
  const parent = useLocal(
    ['historyParent', parentId],
    records =>
      records.get('leads', parentId) ??
      records.get('jobs', parentId) ??
      records.get('quotes', parentId),
  );
  return (
    <Inline gap="md" top style={styles.entry}>
      <Glyph {...glyphs[kind]} />
      <Stack gap="none" grow>
        <Txt variant="caption" numberOfLines={1}>
          {dotted(t(`history.kinds.${kind}`), showParent && parent?.title)}
        </Txt>
        <Txt color={colors.text} selectable>
          {entry.text}
        </Txt>
        <Txt variant="meta">{dotted(author?.name, `${date(at)}, ${time(at)}`)}</Txt>
      </Stack>
      {isLocal && canDeleteNote(me, entry) && <DeleteNoteButton id={id} />}
    </Inline>
  );
}

const styles = StyleSheet.create({
  entry: { paddingVertical: space.md },
  deleteButton: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: -space.md,
  },
});
