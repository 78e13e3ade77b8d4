import type { Row } from '@jobwren/domain/records/collections';
import { useGo } from '../../hooks/navigation';
import { ItemRow } from '../common';
import { jobPill, numberOf } from '../records/statuses';
import { Budget } from './Budget';

export function JobRow({
  job,
  client,
  card,
}: {
  job: Row<'jobs'>;
  client?: Row<'clients'>;
  card?: boolean;
}) {
  const go = useGo();
  return (
    <ItemRow
      card={card}
      title={job.title}
      meta={[numberOf(job), client?.name]}
      pill={jobPill(job)}
      onPress={() => go.navigate('Job', { id: job.id })}
    >
      <Budget job={job} />
    </ItemRow>
  );
}
