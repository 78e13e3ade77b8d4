import { useTranslation } from 'react-i18next';
import type { Row } from '@jobwren/domain/records/collections';
import { useLocal } from '../../hooks/local';
import { useGo } from '../../hooks/navigation';
import { sortByKey, sortNewestFirst } from '../../utils/sort';
import { ChoiceSheet, dotted } from '../common';

interface JobChoiceSheetProps {
  /** Jobs with these statuses are listed first. */
  preferredStatuses: Row<'jobs'>['status'][];
  onSelect(jobId: string): void;
  onClose(): void;
}

export function JobChoiceSheet({ preferredStatuses, onSelect, onClose }: JobChoiceSheetProps) {
  const { t } = useTranslation();
  const go = useGo();
  const getRank = ({ status }: Row<'jobs'>) =>
    preferredStatuses.includes(status) ? 0 : status === 'invoiced' ? 2 : 1;
  const options = useLocal(['jobOptions', preferredStatuses], records =>
    sortByKey(sortNewestFirst(records.list('jobs')), getRank).map(job => ({
      value: job.id,
      label: job.title,
      detail: dotted(job.number, records.get('clients', job.clientId)?.name),
    })),
  );
  return (
    <ChoiceSheet
      title={t('jobs.chooseJob')}
      options={options}
      chosen={[]}
      onChange={([jobId]) => jobId && onSelect(jobId)}
      emptyAction={{ label: t('jobs.newJob'), onPress: () => go.navigate('NewJob', {}) }}
      onClose={onClose}
    />
  );
}
