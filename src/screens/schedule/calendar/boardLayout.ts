import type { Row } from '@jobwren/domain/records/collections';
import type { Segment } from '@jobwren/domain/schedule/bookings';
import type { CalendarItem } from '@jobwren/domain/schedule/calendar';
import type { WorkingHours } from '@jobwren/domain/schedule/workingHours';
import type { DateRange } from '@jobwren/domain/time/dateRange';
import type { Frame } from '../grid/gridController';
import type { DragPosition } from '../grid/useGridDrag';

/** A task that is dragged or selected. `item` is missing if it comes from the unscheduled tray. */
export interface BoardTask {
  task: Row<'tasks'>;
  item?: CalendarItem;
}

export type VerticalExtent = Pick<Frame, 'top' | 'height'>;

export interface BoardColumn extends Pick<Frame, 'left' | 'width'> {
  /** Null for the column of unassigned bookings. */
  userId: string | null;
}

interface BoardRow extends VerticalExtent {
  /** The instant at which the row's hour or day starts. */
  start: string;
}

/** The geometry of the day or the week view. Both have one column per user. */
export interface BoardLayout {
  columns: BoardColumn[];
  rows: BoardRow[];
  cards: { item: CalendarItem; frame: Frame }[];
  /** The bands outside working hours. */
  offHours: VerticalExtent[];
  initialScrollY: number;
  /** The `start` that a drop at `position` gives the task. */
  getDropStart(dragged: BoardTask, position: DragPosition): string;
  /** Where `segment` would be drawn, or undefined if its day is not shown. */
  getSegmentExtent(segment: Segment): VerticalExtent | undefined;
}

export interface LayoutInput {
  items: CalendarItem[];
  userIds: (string | null)[];
  range: DateRange;
  selectedDay: string;
  hours: WorkingHours;
  viewportWidth: number;
}

/** Columns share `viewportWidth` equally, and overflow it where `getMinWidth` needs more. */
export function layOutColumns(
  { userIds, viewportWidth }: LayoutInput,
  getMinWidth: (userId: string | null) => number,
): BoardColumn[] {
  let left = 0;
  return userIds.map(userId => {
    const width = Math.max(getMinWidth(userId), Math.floor(viewportWidth / userIds.length));
    const column = { userId, left, width };
    left += width;
    return column;
  });
}

export const MIN_COLUMN_WIDTH = 108;

export const findColumnAt = (columns: BoardColumn[], x: number) =>
  columns.find(column => x < column.left + column.width);
