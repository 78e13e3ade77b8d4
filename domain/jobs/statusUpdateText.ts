import { compact, partition } from 'es-toolkit';
import type { Row } from '../records/collections';
import { inOrder } from '../records/order';
import type { Formats } from '../text/format';
import { say } from '../text/say';

export const statusUpdateTemplates = [
  'booked',
  'onTheWay',
  'progress',
  'delayed',
  'finished',
] as const;
export type StatusUpdateTemplate = (typeof statusUpdateTemplates)[number];

type Task = Row<'tasks'>;

interface TemplateSource {
  job: Row<'jobs'>;
  tasks: Task[];
  formats: Formats;
  now: string;
}

function describeNextVisit({ tasks, formats, now }: TemplateSource): string {
  const starts = compact(tasks.filter(task => task.status !== 'done').map(task => task.start));
  const nextStart = starts.sort().find(start => start > now);
  return nextStart
    ? say('jobs.statusUpdate.nextVisit', { when: formats.dayAndTime(nextStart) })
    : say('jobs.statusUpdate.noNextVisit');
}

function describeProgress(tasks: Task[]): string[] {
  const [doneTasks, openTasks] = partition(inOrder(tasks), task => task.status === 'done');
  const joinNames = (group: Task[]) => ({ names: group.map(task => task.name).join(', ') });
  return compact([
    doneTasks.length > 0 && say('jobs.statusUpdate.doneTasks', joinNames(doneTasks)),
    openTasks.length > 0 && say('jobs.statusUpdate.openTasks', joinNames(openTasks)),
  ]);
}

/** Fills in `template` from the job's title, tasks and next booking. */
export function buildStatusUpdateText(
  template: StatusUpdateTemplate,
  source: TemplateSource,
): string {
  const opening = say(`jobs.statusUpdate.templates.${template}`, { title: source.job.title });
  switch (template) {
    case 'booked':
    case 'delayed':
      return `${opening} ${describeNextVisit(source)}`;
    case 'progress':
      return [opening, ...describeProgress(source.tasks)].join('\n');
    default:
      return opening;
  }
}
