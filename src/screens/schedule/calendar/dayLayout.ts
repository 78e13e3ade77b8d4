import { clamp, range } from 'es-toolkit';
import type { Segment } from '@jobwren/domain/schedule/bookings';
import type { CalendarItem } from '@jobwren/domain/schedule/calendar';
import { isWorkingDay } from '@jobwren/domain/schedule/workingTime';
import { minutesBetween } from '@jobwren/domain/time/rounding';
import {
  addMinutes,
  dayOf,
  getInstantAtMinute,
  getMinuteOfDay,
  parseWallTime,
} from '@jobwren/domain/time/zone';
import { size } from '../../../theme/spacing';
import {
  layOutColumns,
  MIN_COLUMN_WIDTH,
  type BoardLayout,
  type LayoutInput,
  type VerticalExtent,
} from './boardLayout';

export const HOUR_HEIGHT = 56;
const MIN_LANE_WIDTH = 92;
const SNAP_MINUTES = 15;
const MINUTES_PER_DAY = 24 * 60;

export const convertMinutesToY = (minutes: number) => (minutes / 60) * HOUR_HEIGHT;
const snapYToMinutes = (y: number) =>
  Math.round(((y / HOUR_HEIGHT) * 60) / SNAP_MINUTES) * SNAP_MINUTES;

interface LaneCard extends VerticalExtent {
  item: CalendarItem;
  laneIndex: number;
  /** The bottom of each lane in the group of overlapping cards that this card belongs to. */
  laneBottoms: number[];
}

/** Puts overlapping cards side by side. `cards` must be ordered by `top`. */
function assignLanes(cards: (VerticalExtent & { item: CalendarItem })[]): LaneCard[] {
  let laneBottoms: number[] = [];
  return cards.map(card => {
    if (laneBottoms.every(bottom => bottom <= card.top)) {
      laneBottoms = [];
    }
    const freeIndex = laneBottoms.findIndex(bottom => bottom <= card.top);
    const laneIndex = freeIndex === -1 ? laneBottoms.length : freeIndex;
    laneBottoms[laneIndex] = card.top + card.height;
    return { ...card, laneIndex, laneBottoms };
  });
}

/** Lays out one day by wall-clock time, with one row per hour. */
export function buildDayLayout(input: LayoutInput): BoardLayout {
  const { items, userIds, selectedDay: day, hours } = input;
  const { timeZone } = hours;

  function getExtent({ start, end }: Segment): VerticalExtent {
    const endMinute = dayOf(end, timeZone) > day ? MINUTES_PER_DAY : getMinuteOfDay(end, timeZone);
    const top = Math.round(convertMinutesToY(getMinuteOfDay(start, timeZone)));
    return { top, height: Math.max(size.touch, Math.round(convertMinutesToY(endMinute)) - top) };
  }

  const extents = items.map(item => ({ item, ...getExtent(item) }));
  const cardsByUserId = new Map(
    userIds.map(userId => [
      userId,
      assignLanes(extents.filter(({ item }) => item.userId === userId)),
    ]),
  );
  const listCards = (userId: string | null) => cardsByUserId.get(userId) ?? [];
  const columns = layOutColumns(input, userId =>
    Math.max(
      MIN_COLUMN_WIDTH,
      ...listCards(userId).map(card => card.laneBottoms.length * MIN_LANE_WIDTH),
    ),
  );
  const workdayTop = convertMinutesToY(parseWallTime(hours.workdayStart));
  const workdayBottom = isWorkingDay(day, hours)
    ? convertMinutesToY(parseWallTime(hours.workdayEnd))
    : workdayTop;

  return {
    columns,
    rows: range(24).map(hour => ({
      start: getInstantAtMinute(day, hour * 60, timeZone),
      top: hour * HOUR_HEIGHT,
      height: HOUR_HEIGHT,
    })),
    cards: columns.flatMap(column =>
      listCards(column.userId).map(({ item, top, height, laneIndex, laneBottoms }) => {
        const width = column.width / laneBottoms.length;
        return { item, frame: { top, height, width, left: column.left + laneIndex * width } };
      }),
    ),
    offHours: [
      { top: 0, height: workdayTop },
      { top: workdayBottom, height: convertMinutesToY(MINUTES_PER_DAY) - workdayBottom },
    ],
    initialScrollY: Math.max(
      0,
      Math.min(workdayTop, extents[0]?.top ?? Infinity) - HOUR_HEIGHT / 2,
    ),
    getDropStart({ task, item }, { pointer, displacement }) {
      const minute = item
        ? getMinuteOfDay(item.start, timeZone) + snapYToMinutes(displacement.y)
        : snapYToMinutes(pointer.y);
      const start = getInstantAtMinute(
        day,
        clamp(minute, 0, MINUTES_PER_DAY - SNAP_MINUTES),
        timeZone,
      );
      // Dragging a later day of a booking moves the whole booking by the same distance.
      return item && task.start ? addMinutes(task.start, minutesBetween(item.start, start)) : start;
    },
    getSegmentExtent: segment => (segment.day === day ? getExtent(segment) : undefined),
  };
}
