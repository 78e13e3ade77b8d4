import { Fragment, type ReactElement } from 'react';
import type { Kind, Row } from '@jobwren/domain/records/collections';
import type { Where } from '@jobwren/domain/records/source';
import { useArchivedRecords } from '../../hooks/archivedRecords';
import { useRecords } from '../../hooks/local';
import { useNewestRows } from '../../hooks/newestRows';
import { ArchiveFooter, Section, ShowMoreButton, type Action } from '../common';

const INITIAL_ROW_COUNT = 4;

interface RelatedRecordsProps<K extends Kind> {
  kind: K;
  where: Where<K>;
  title: string;
  empty: string;
  action?: Action;
  renderRow(row: Row<K>): ReactElement;
}

/** A section with the newest records that match `where`, from the local copy and the archive. */
export function RelatedRecords<K extends Kind>({
  kind,
  where,
  renderRow,
  ...section
}: RelatedRecordsProps<K>) {
  const archive = useArchivedRecords(kind, { where });
  const { rows, showMore } = useNewestRows(useRecords(kind, where), archive, INITIAL_ROW_COUNT);
  return (
    <Section {...section}>
      {rows.map(row => (
        <Fragment key={row.id}>{renderRow(row)}</Fragment>
      ))}
      {showMore && <ShowMoreButton onPress={showMore} />}
      {archive.status === 'failed' && <ArchiveFooter archive={archive} />}
    </Section>
  );
}
