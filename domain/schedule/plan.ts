import { compact, keyBy, maxBy } from 'es-toolkit';
import { refuseField } from '../core/refusal';
import type { Row } from '../records/collections';
import { inOrder } from '../records/order';
import { formatsFor } from '../text/format';
import { getBookedSpan, getTaskMinutes } from './bookings';
import type { WorkingHours } from './workingHours';
import { fitIntoWorkingHours, getLater, type TimeSpan } from './workingTime';

type Task = Row<'tasks'>;

export interface PlannedTask extends TimeSpan {
  task: Task;
}

/** Orders `tasks` by position, except that each comes after the tasks in its `dependsOn`. */
function sortTopologically(tasks: Task[]): Task[] {
  const tasksById = keyBy(tasks, task => task.id);
  const visitedIds = new Set<string>();
  const sorted: Task[] = [];
  function visitTask(task?: Task): void {
    if (task && !visitedIds.has(task.id)) {
      visitedIds.add(task.id);
      task.dependsOn.forEach(id => visitTask(tasksById[id]));
      sorted.push(task);
    }
  }
  inOrder(tasks).forEach(visitTask);
  return sorted;
}

/** A finished predecessor delays nothing, even if its booking ends in the future. */
function listPredecessorEnds(task: Task, plan: Map<string, PlannedTask>): string[] {
  return compact(task.dependsOn.map(id => plan.get(id)))
    .filter(predecessor => predecessor.task.status !== 'done')
    .map(predecessor => predecessor.end);
}

/**
 * Gives each of a job's tasks a span. A booked task keeps its dates. Any other takes the earliest
 * working time after `now` (or after its creation, if it is done) and after its predecessors.
 */
export function planTasks(tasks: Task[], hours: WorkingHours, now: string): PlannedTask[] {
  const plan = new Map<string, PlannedTask>();
  for (const task of sortTopologically(tasks)) {
    const readyAt = task.status === 'done' ? task.createdAt : now;
    const earliestStart = listPredecessorEnds(task, plan).reduce(getLater, readyAt);
    const span =
      getBookedSpan(task, hours) ??
      fitIntoWorkingHours(earliestStart, getTaskMinutes(task, hours), hours);
    plan.set(task.id, { task, ...span });
  }
  return [...plan.values()];
}

/**
 * Returns the booked tasks that must move so that each starts after `moved`, directly or through
 * other tasks. Dependents only ever move later, and finished tasks never move.
 */
export function pushDependents(
  tasks: Task[],
  moved: PlannedTask,
  hours: WorkingHours,
): PlannedTask[] {
  const affected = new Map([[moved.task.id, moved]]);
  for (const task of sortTopologically(tasks)) {
    const earliestStart = listPredecessorEnds(task, affected).reduce(getLater, '');
    const mustMove = !!earliestStart && (!task.start || task.start < earliestStart);
    if (mustMove && task.status !== 'done') {
      const span = fitIntoWorkingHours(earliestStart, getTaskMinutes(task, hours), hours);
      affected.set(task.id, { task, ...span });
    }
  }
  return [...affected.values()].filter(({ task }) => task.start && task.id !== moved.task.id);
}

/** The unfinished, booked predecessor of `task` that ends last. */
export function findLastPredecessor(
  task: Task,
  tasks: Task[],
  hours: WorkingHours,
): PlannedTask | undefined {
  const predecessors = tasks
    .filter(other => task.dependsOn.includes(other.id) && other.status !== 'done')
    .flatMap(other => {
      const span = getBookedSpan(other, hours);
      return span ? { task: other, ...span } : [];
    });
  return maxBy(predecessors, ({ end }) => Date.parse(end));
}

/** Refuses a `start` before a predecessor's end, unless it is no earlier than the present one. */
export function checkPredecessors(
  task: Task,
  start: string,
  tasks: Task[],
  business: Row<'business'>,
) {
  const predecessor = findLastPredecessor(task, tasks, business);
  if (predecessor && start < predecessor.end && (!task.start || start < task.start)) {
    refuseField('start', 'schedule.startsTooEarly', {
      name: task.name,
      predecessor: predecessor.task.name,
      end: formatsFor(business).dayAndTime(predecessor.end),
    });
  }
}
