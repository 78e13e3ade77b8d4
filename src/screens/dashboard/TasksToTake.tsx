import Hand from 'lucide-react-native/icons/hand';
import { useTranslation } from 'react-i18next';
import { takeTask } from '@jobwren/domain/jobs/assignment';
import { ItemRow, RoundButton, Section } from '../../components/common';
import { usePagedRows } from '../../components/common/usePagedRows';
import { useFormats } from '../../hooks/business';
import { useUnassignedTasks } from '../../hooks/jobs';
import { usePerform } from '../../hooks/local';
import { useGo } from '../../hooks/navigation';

const PAGE_SIZE = 3;

/** The job tasks that nobody has, with or without a pin. Renders nothing if there are none. */
export function TasksToTake() {
  const { t } = useTranslation();
  const go = useGo();
  const perform = usePerform();
  const { dayAndTime } = useFormats();
  const { visibleRows, showMoreButton } = usePagedRows(useUnassignedTasks(), PAGE_SIZE);
  const openTask = (id: string) => go.navigate('Task', { id });
  if (visibleRows.length === 0) {
    return null;
  }
  return (
    <Section title={t('dashboard.tasksToTake')}>
      {visibleRows.map(({ task: { id, name, start }, job }) => (
        <ItemRow
          key={id}
          title={name}
          meta={[start ? dayAndTime(start) : t('jobs.noDate'), job?.title !== name && job?.title]}
          onPress={() => openTask(id)}
          trailing={
            <RoundButton
              icon={Hand}
              label={t('dashboard.takeTask', { name })}
              onPress={() => perform(takeTask, { id }).then(openTask)}
            />
          }
        />
      ))}
      {showMoreButton}
    </Section>
  );
}
