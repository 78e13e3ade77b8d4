import { groupBy } from 'es-toolkit';
import { getBookedSpan, splitIntoSegments } from '@jobwren/domain/schedule/bookings';
import { getCellKey, type CalendarItem } from '@jobwren/domain/schedule/calendar';
import type { WorkingHours } from '@jobwren/domain/schedule/workingHours';
import {
  addWorkingDays,
  getLater,
  getWorkday,
  isWorkingDay,
} from '@jobwren/domain/schedule/workingTime';
import { listDays } from '@jobwren/domain/time/dateRange';
import { instantAt, wallTimeOf } from '@jobwren/domain/time/zone';
import {
  findColumnAt,
  layOutColumns,
  MIN_COLUMN_WIDTH,
  type BoardLayout,
  type LayoutInput,
} from './boardLayout';

const CARD_HEIGHT = 62;
const ROW_PADDING = 2;
/** The week opens at Monday unless the selected day starts below this y. */
const MIN_SCROLLED_TOP = 360;

/** The booking's start if the day that `item` shows moves to `day`, at the same wall time. */
function getShiftedStart(item: CalendarItem, day: string, hours: WorkingHours): string {
  const span = getBookedSpan(item.task, hours) ?? item;
  if (day === item.day) {
    return span.start;
  }
  const segmentIndex = splitIntoSegments(span, hours).findIndex(
    segment => segment.day === item.day,
  );
  const startDay = addWorkingDays(day, -segmentIndex, hours);
  return instantAt(startDay, wallTimeOf(span.start, hours.timeZone), hours.timeZone);
}

/** The end of the last of `cellItems`, or the start of the workday if that leaves no time. */
function getFreeStart(cellItems: CalendarItem[], day: string, hours: WorkingHours): string {
  const workday = getWorkday(day, hours);
  const lastEnd = cellItems.map(item => item.end).reduce(getLater, workday.start);
  return lastEnd < workday.end ? lastEnd : workday.start;
}

/** Lays out one week, with one row per day that is as tall as its fullest cell. */
export function buildWeekLayout(input: LayoutInput): BoardLayout {
  const { items, userIds, range, selectedDay, hours } = input;
  const itemsByCell = groupBy(items, getCellKey);
  const listCellItems = (day: string, userId: string | null) =>
    itemsByCell[getCellKey({ day, userId })] ?? [];
  const columns = layOutColumns(input, () => MIN_COLUMN_WIDTH);

  let nextTop = 0;
  const rows = listDays(range).map(day => {
    const cardCount = Math.max(1, ...userIds.map(userId => listCellItems(day, userId).length));
    const height = cardCount * CARD_HEIGHT + 2 * ROW_PADDING;
    const row = { day, start: getWorkday(day, hours).start, top: nextTop, height };
    nextTop += height;
    return row;
  });
  const findRow = (day: string) => rows.find(row => row.day === day);
  const selectedTop = findRow(selectedDay)?.top ?? 0;

  return {
    columns,
    rows,
    cards: rows.flatMap(row =>
      columns.flatMap(({ userId, left, width }) =>
        listCellItems(row.day, userId).map((item, index) => ({
          item,
          frame: {
            left,
            width,
            top: row.top + ROW_PADDING + index * CARD_HEIGHT,
            height: CARD_HEIGHT,
          },
        })),
      ),
    ),
    offHours: rows.filter(row => !isWorkingDay(row.day, hours)),
    initialScrollY: selectedTop > MIN_SCROLLED_TOP ? selectedTop : 0,
    getDropStart({ item }, { pointer }) {
      const day = rows.find(row => pointer.y < row.top + row.height)?.day ?? range.to;
      return item
        ? getShiftedStart(item, day, hours)
        : getFreeStart(
            listCellItems(day, findColumnAt(columns, pointer.x)?.userId ?? null),
            day,
            hours,
          );
    },
    getSegmentExtent: segment => findRow(segment.day),
  };
}
