import { orderBy } from 'es-toolkit';
import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';
import { ArchiveFooter, ItemRow, LongList, Page } from '../../components/common';
import { useArchivedRecords } from '../../hooks/archivedRecords';
import { useFormats, useNames } from '../../hooks/business';
import { useRecords } from '../../hooks/local';
import type { ScreenProps } from '../../hooks/navigation';

/** The history notes that edits to one user's time have left. */
export function TimeChangesScreen({ route }: ScreenProps<'TimeChanges'>) {
  const { t } = useTranslation();
  const formats = useFormats();
  const getNames = useNames();
  const where = { parentId: route.params.userId };
  const localNotes = useRecords('history', where);
  const archive = useArchivedRecords('history', { where });
  return (
    <Page layout="fill" title={t('timesheets.changes')} subtitle={getNames(route.params.userId)}>
      <LongList
        items={orderBy([...localNotes, ...archive.rows], ['at'], ['desc'])}
        keyOf={note => note.id}
        renderRow={note => (
          <ItemRow
            card
            title={note.text}
            meta={[getNames(note.userId), formats.dayAndTime(note.at)]}
          />
        )}
        empty={{
          icon: History,
          title: t('timesheets.noChanges'),
          hint: t('timesheets.noChangesHint'),
        }}
        footer={<ArchiveFooter archive={archive} />}
      />
    </Page>
  );
}
