import { Page, WithRecord } from '../../components/common';
import { HistoryTimeline } from '../../components/history/HistoryTimeline';
import { numberOf } from '../../components/records/statuses';
import type { ScreenProps } from '../../hooks/navigation';

export function JobHistoryScreen({ route }: ScreenProps<'JobHistory'>) {
  return (
    <WithRecord kind="jobs" id={route.params.id}>
      {job => (
        <Page title={job.title} subtitle={numberOf(job)} layout="form">
          <HistoryTimeline parentType="job" parentId={job.id} />
        </Page>
      )}
    </WithRecord>
  );
}
