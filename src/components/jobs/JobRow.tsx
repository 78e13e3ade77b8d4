import { memo } from 'react';
import type { Row } from '@jobwren/domain/records/collections';
import { useRecord } from '../../hooks/local';
import { useGo } from '../../hooks/navigation';
import { ItemRow } from '../common';
import { jobPill, numberOf } from '../records/statuses';
import { Budget } from './Budget';

interface JobRowProps {
  job: Row<'jobs'>;
  showClient?: boolean;
  card?: boolean;
}

export const JobRow = memo(({ job, showClient, card }: JobRowProps) => {
  const go = useGo();
  const client = useRecord('clients', showClient ? job.clientId : null);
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
});
