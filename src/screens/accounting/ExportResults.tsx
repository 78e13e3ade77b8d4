import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useTranslation } from 'react-i18next';
import type { ExportKind } from '@jobwren/domain/accounting/settings';
import { ActionButton, Banner, Blank, Glyph, ItemRow, Section } from '../../components/common';
import { usePagedRows } from '../../components/common/usePagedRows';
import { useFormats } from '../../hooks/business';
import { useOpenRecord } from '../../hooks/openRecord';
import type { ExportRun } from './useExport';

const PAGE_SIZE = 10;

interface ResultsProps {
  kind: ExportKind;
  run: ExportRun;
}

export function ExportFiles({ kind, run }: ResultsProps) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const { files, exportedFiles } = run;
  if (files.length === 0) {
    return (
      <Blank
        icon={FileSpreadsheet}
        title={t('accounting.nothing')}
        hint={t(`accounting.nothingHint.${kind}`)}
      />
    );
  }
  return (
    <>
      {files.length > 1 && <Banner text={t('accounting.splitHint', { count: files.length })} />}
      <Section>
        {files.map(file => (
          <ItemRow
            key={file.fileName}
            leading={<Glyph icon={FileSpreadsheet} />}
            title={t('accounting.documents', { count: file.ids.length })}
            meta={[
              file.ids.length > 1
                ? t('accounting.numberRange', { first: file.firstNumber, last: file.lastNumber })
                : file.firstNumber,
            ]}
            pill={exportedFiles.includes(file) && { label: t('accounting.exported'), tone: 'good' }}
            value={money(file.total)}
            onPress={() => run.exportFile(file)}
          />
        ))}
      </Section>
    </>
  );
}

export function ManualEntries({ kind, run }: ResultsProps) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const openRecord = useOpenRecord();
  const { visibleRows, showMoreButton } = usePagedRows(run.manualEntries, PAGE_SIZE);
  if (visibleRows.length === 0) {
    return null;
  }
  return (
    <Section title={t('accounting.manual')}>
      {visibleRows.map(entry => (
        <ItemRow
          key={`${entry.id} ${entry.reason}`}
          title={entry.number}
          meta={[t(`accounting.manualReasons.${entry.reason}`, { total: money(entry.total) })]}
          onPress={() => openRecord(kind, entry.id)}
          trailing={
            <ActionButton
              look="tinted"
              label={t('common.done')}
              onPress={() => run.completeManualEntry(entry)}
            />
          }
        />
      ))}
      {showMoreButton}
    </Section>
  );
}

/** Exports the next file. Once a file has been exported, it also offers to undo the marks. */
export function ExportFooter({ run }: Pick<ResultsProps, 'run'>) {
  const { t } = useTranslation();
  const { files, nextFile } = run;
  return (
    <>
      {run.canUndoMarks && (
        <Banner
          tone="good"
          text={t('accounting.marked')}
          action={{ label: t('accounting.undo'), onPress: run.undoMarks }}
        />
      )}
      {nextFile && (
        <ActionButton
          label={
            files.length > 1
              ? t('accounting.exportPart', {
                  part: files.indexOf(nextFile) + 1,
                  count: files.length,
                })
              : t('accounting.export')
          }
          onPress={() => run.exportFile(nextFile)}
        />
      )}
    </>
  );
}
