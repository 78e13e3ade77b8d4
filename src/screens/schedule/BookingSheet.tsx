import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import type { Row } from '@jobwren/domain/records/collections';
import type { TimeSpan } from '@jobwren/domain/schedule/workingTime';
import { ActionButton, Banner, Facts, Inline, Sheet } from '../../components/common';
import { taskPill } from '../../components/records/statuses';
import { useFormats, useIsOffice, useNames } from '../../hooks/business';
import { useRecord } from '../../hooks/local';
import { useGo } from '../../hooks/navigation';

interface BookingSheetProps {
  task: Row<'tasks'>;
  /** The task's booking, or the span to suggest if it has none. */
  span: TimeSpan;
  warning?: string;
  showsGanttLink?: boolean;
  onClose(): void;
}

/** A booking's details, with the way to move it without dragging. */
export function BookingSheet({ task, span, warning, showsGanttLink, onClose }: BookingSheetProps) {
  const { t } = useTranslation();
  const navigation = useGo();
  const formats = useFormats();
  const getNames = useNames();
  const isOffice = useIsOffice();
  const job = useRecord('jobs', task.jobId);
  const client = useRecord('clients', job?.clientId);
  const { start, end } = span;

  const closeAndRun = (navigate: () => void) => () => {
    onClose();
    navigate();
  };

  return (
    <Sheet title={task.name} onClose={onClose}>
      {!!warning && <Banner tone="danger" text={warning} />}
      <Facts
        facts={[
          {
            label: t(task.start ? 'schedule.booked' : 'schedule.suggested'),
            value: formats.span(start, end),
          },
          {
            label: t('jobs.assignees'),
            value: getNames(...task.assigneeIds) || t('schedule.unassigned'),
          },
          { label: t('schedule.job'), value: job?.title },
          { label: t('schedule.client'), value: client?.name },
          { label: t('schedule.status'), value: job && taskPill(task).label },
        ]}
      />
      <Inline wrap>
        <ActionButton
          grow
          look="tinted"
          label={t(task.jobId ? 'schedule.openTask' : 'schedule.openEvent')}
          onPress={closeAndRun(() => navigation.push('Task', { id: task.id }))}
        />
        {job && showsGanttLink && (
          <ActionButton
            grow
            look="tinted"
            label={t('schedule.gantt')}
            onPress={closeAndRun(() => navigation.push('Gantt', { jobId: job.id }))}
          />
        )}
      </Inline>
      {isOffice && (
        <ActionButton
          icon={CalendarClock}
          label={t(task.start ? 'schedule.move' : 'schedule.book')}
          onPress={closeAndRun(() => navigation.push('Reschedule', { id: task.id, start, end }))}
        />
      )}
    </Sheet>
  );
}
