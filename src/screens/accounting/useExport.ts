import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { ExportPlan, ExportQuery } from '@jobwren/domain/accounting/exportPlan';
import type { ExportKind } from '@jobwren/domain/accounting/settings';
import { addByteOrderMark } from '@jobwren/domain/core/csv';
import { fetchExportCsv, fetchExportPlan, saveExportMarks } from '../../api/accounting';
import { useDevice, useWorkspace } from '../../hooks/contexts';
import { useSyncState } from '../../hooks/sync';

type ExportFile = ExportPlan['files'][number];
type ManualEntry = ExportPlan['manualEntries'][number];

/**
 * Loads the plan of an export and runs it. The plan is not reloaded after a file is exported, so
 * the file stays in the list and can be shared again.
 */
export function useExport(
  kind: ExportKind,
  query: Partial<ExportQuery> & Pick<ExportQuery, 'format'>,
) {
  const { api } = useWorkspace();
  const { sharing } = useDevice();
  const { online, unsent } = useSyncState();
  const planQuery = useQuery({
    // The server builds the plan, so it is reloaded once this phone's queued writes have arrived.
    queryKey: ['exportPlan', kind, query, online, unsent === 0],
    queryFn: () => fetchExportPlan(api, kind, query),
    placeholderData: keepPreviousData,
    // `completed` holds items of one plan by identity, so a reloaded plan must not reuse them.
    structuralSharing: false,
    refetchOnWindowFocus: false,
    gcTime: 0,
  });
  const [completed, setCompleted] = useState<(ExportFile | ManualEntry)[]>([]);
  const [lastMarked, setLastMarked] = useState<{ kind: ExportKind; ids: string[] }>();
  const { files = [], manualEntries = [] } = (!planQuery.isPlaceholderData && planQuery.data) || {};
  const exportedFiles = files.filter(file => completed.includes(file));

  async function exportFile(file: ExportFile) {
    const csv = await fetchExportCsv(api, kind, query.format, file.ids);
    await saveExportMarks(api, kind, file.ids, true);
    setCompleted(items => [...items, file]);
    setLastMarked({ kind, ids: file.newIds });
    const text = query.format === 'plain' ? addByteOrderMark(csv) : csv;
    await sharing.share({ fileName: file.fileName, mime: 'text/csv', text });
  }

  async function undoMarks() {
    if (lastMarked) {
      await saveExportMarks(api, lastMarked.kind, lastMarked.ids, false);
      setLastMarked(undefined);
      await planQuery.refetch();
    }
  }

  async function completeManualEntry(entry: ManualEntry) {
    await saveExportMarks(api, kind, [entry.id], true);
    setCompleted(items => [...items, entry]);
  }

  return {
    planQuery,
    files,
    exportedFiles,
    nextFile: files.find(file => !completed.includes(file)),
    manualEntries: manualEntries.filter(entry => !completed.includes(entry)),
    canUndoMarks: !!lastMarked?.ids.length,
    exportFile,
    undoMarks,
    completeManualEntry,
  };
}

export type ExportRun = ReturnType<typeof useExport>;
