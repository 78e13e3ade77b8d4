import type { Row } from '@jobwren/domain/records/collections';
import type { PlannedTask } from '@jobwren/domain/schedule/plan';
import { size, space, type Tone } from '../../../theme';
import type { Frame } from '../grid/gridController';
import { getAxisX, type TimeAxis } from './timeAxis';

export const ROW_HEIGHT = 60;
export const BAR_HEIGHT = 26;
const MIN_BAR_WIDTH = 6;

export interface Bar extends PlannedTask {
  left: number;
  width: number;
  centerY: number;
}

export function layOutBars(plan: PlannedTask[], axis: TimeAxis): Bar[] {
  return plan.map((planned, index) => {
    const left = getAxisX(axis, planned.start);
    const width = Math.max(MIN_BAR_WIDTH, getAxisX(axis, planned.end) - left);
    return { ...planned, left, width, centerY: (index + 0.5) * ROW_HEIGHT };
  });
}

/** A bar's touch target, which is at least as large as a thumb. */
export function getTouchFrame({ left, width, centerY }: Bar): Frame {
  const touchWidth = Math.max(width, size.touch);
  return {
    left: left - (touchWidth - width) / 2,
    top: centerY - size.touch / 2,
    width: touchWidth,
    height: size.touch,
  };
}

/** Shows the whole plan if it fits, and otherwise starts no later than the first unfinished task. */
export function getInitialScrollX(bars: Bar[], dayWidth: number, viewportWidth: number): number {
  const getColumnLeft = (bar: Bar) => Math.floor(bar.left / dayWidth) * dayWidth - space.sm;
  const planLeft = Math.min(...bars.map(getColumnLeft));
  const planRight = Math.max(...bars.map(bar => bar.left + bar.width)) + space.lg;
  const unfinishedLefts = bars.filter(bar => bar.task.status !== 'done').map(getColumnLeft);
  return Math.max(0, planLeft, Math.min(planRight - viewportWidth, ...unfinishedLefts));
}

/** Hours used as a fraction of the estimate. It is 1 for a finished task and 0 with no estimate. */
export function getProgress({ status, hoursUsed, estHours }: Row<'tasks'>): number {
  if (status === 'done') {
    return 1;
  }
  return Number(estHours) > 0 ? Number(hoursUsed) / Number(estHours) : 0;
}

export function getBarTone(task: Row<'tasks'>): Tone {
  if (task.status === 'done') {
    return 'good';
  }
  return getProgress(task) > 1 ? 'danger' : 'info';
}

/** Whether `dependent` is booked to start before its unfinished `predecessor` ends. */
export const isOutOfOrder = (predecessor: PlannedTask, dependent: PlannedTask) =>
  dependent.task.dependsOn.includes(predecessor.task.id) &&
  predecessor.task.status !== 'done' &&
  dependent.start < predecessor.end;
