import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { fetchImportProgress } from '../../api/imports';
import { Meter } from '../../components/common';
import { useAccent, useWorkspace } from '../../hooks/contexts';

const POLL_INTERVAL_MS = 400;

export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const { t } = useTranslation();
  const figures = t('imports.percent', { percent: Math.round(fraction * 100) });
  return (
    <Meter label={label} figures={figures} used={fraction} budget={1} color={useAccent().strong} />
  );
}

/** Polls the server's progress with `uploadId` for as long as it is mounted. */
export function ServerProgress({ label, uploadId }: { label: string; uploadId: string }) {
  const { api } = useWorkspace();
  const { data } = useQuery({
    queryKey: ['importProgress', uploadId],
    queryFn: ({ signal }) => fetchImportProgress(api, uploadId, signal),
    refetchInterval: POLL_INTERVAL_MS,
    // The first poll waits one interval: until then the server holds the previous run's progress.
    initialData: { progress: 0 },
    staleTime: Infinity,
    gcTime: 0,
  });
  return <ProgressBar label={label} fraction={data.progress} />;
}
