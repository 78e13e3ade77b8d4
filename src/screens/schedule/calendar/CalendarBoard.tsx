import { compact, sumBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { splitIntoSegments } from '@jobwren/domain/schedule/bookings';
import { getCellKey } from '@jobwren/domain/schedule/calendar';
import { getWeekRange } from '@jobwren/domain/time/dateRange';
import { dotted } from '../../../components/common';
import { useBusiness, useFormats, useIsOffice, useNames } from '../../../hooks/business';
import { useAccent } from '../../../hooks/contexts';
import { colors, radius, shadows, space } from '../../../theme';
import { ScrollGrid } from '../grid/ScrollGrid';
import { MoveSnackbar } from '../MoveSnackbar';
import { areIntersecting, useDrawnRegion } from '../grid/useDrawnRegion';
import { ColumnHeaders, DayLabels, GridLines, HourLabels, NowLine } from './BoardAxes';
import { BoardCard } from './BoardCard';
import type { BoardLayout, BoardTask } from './boardLayout';
import { BookingCard } from './BookingCard';
import { buildDayLayout } from './dayLayout';
import { UnscheduledTray } from './UnscheduledTray';
import { useBoardDrag, type DropTarget } from './useBoardDrag';
import { useCalendarItems } from './useCalendarData';
import { buildWeekLayout } from './weekLayout';

export type CalendarView = 'day' | 'week';

const GUTTER_WIDTH = 48;
const HEADER_HEIGHT = 48;
const PREVIEW_SIZE = { width: 128, height: 48 };

function useBoardLayout(view: CalendarView, day: string): BoardLayout {
  const hours = useBusiness();
  const insets = useSafeAreaInsets();
  const viewportWidth = useWindowDimensions().width - insets.left - insets.right - GUTTER_WIDTH;
  const range = useMemo(
    () => (view === 'day' ? { from: day, to: day } : getWeekRange(day)),
    [view, day],
  );
  const { items, userIds } = useCalendarItems(range);
  return useMemo(() => {
    const buildLayout = view === 'day' ? buildDayLayout : buildWeekLayout;
    return buildLayout({ items, userIds, range, selectedDay: day, hours, viewportWidth });
  }, [view, items, userIds, range, day, hours, viewportWidth]);
}

function DropOutline({ layout, target }: { layout: BoardLayout; target: DropTarget }) {
  const accent = useAccent();
  const borderColor = target.isDoubleBooked ? colors.danger : accent.strong;
  const { left, width } = target.column;
  const extents = compact(splitIntoSegments(target, useBusiness()).map(layout.getSegmentExtent));
  return extents.map(({ top, height }) => (
    <View key={top} style={[styles.outline, { left, top, width, height, borderColor }]} />
  ));
}

interface CalendarBoardProps {
  view: CalendarView;
  day: string;
  onSelect(selection: BoardTask): void;
}

export function CalendarBoard({ view, day, onSelect }: CalendarBoardProps) {
  const { t } = useTranslation();
  const formats = useFormats();
  const getNames = useNames();
  const isOffice = useIsOffice();
  const layout = useBoardLayout(view, day);
  const { grid, drag, handlers, viewportPointer } = useBoardDrag(layout);
  const target = drag?.target;
  const contentSize = {
    width: sumBy(layout.columns, column => column.width),
    height: sumBy(layout.rows, row => row.height),
  };
  const initialOffset = { x: 0, y: layout.initialScrollY };
  const { region, followScroll } = useDrawnRegion(contentSize, initialOffset);
  // The dragged card owns the gesture, so it stays mounted when it scrolls out of the region.
  const drawnCards = layout.cards.filter(
    ({ item, frame }) => item.task.id === drag?.item.task.id || areIntersecting(frame, region),
  );

  const dragText = target
    ? dotted(
        getNames(...target.assigneeIds) || t('schedule.unassigned'),
        formats.span(target.start, target.end),
        target.isDoubleBooked && t('schedule.doubleBooked'),
      )
    : t('schedule.dropHint');

  return (
    <View style={styles.board}>
      <View style={styles.board}>
        <ScrollGrid
          controller={grid}
          contentSize={contentSize}
          initialOffset={initialOffset}
          header={<ColumnHeaders layout={layout} />}
          headerHeight={HEADER_HEIGHT}
          gutter={view === 'day' ? <HourLabels layout={layout} /> : <DayLabels layout={layout} />}
          gutterWidth={GUTTER_WIDTH}
          scrollEnabled={!drag}
          onScroll={followScroll}
        >
          <GridLines layout={layout} />
          {drawnCards.map(({ item, frame }) => (
            <BoardCard
              key={`${item.task.id}/${getCellKey(item)}`}
              item={item}
              frame={frame}
              handlers={isOffice ? handlers : undefined}
              isLifted={drag?.item.task.id === item.task.id}
              onSelect={onSelect}
            />
          ))}
          {view === 'day' && <NowLine day={day} />}
          {target && <DropOutline layout={layout} target={target} />}
        </ScrollGrid>
        <MoveSnackbar dragText={drag && dragText} />
      </View>
      {isOffice && <UnscheduledTray handlers={handlers} isDragging={!!drag} onSelect={onSelect} />}
      {drag && (
        <Animated.View
          aria-hidden
          style={[styles.preview, { transform: viewportPointer.getTranslateTransform() }]}
        >
          <BookingCard
            task={drag.item.task}
            timeText={target ? formats.time(target.start) : ''}
            height={PREVIEW_SIZE.height}
          />
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, overflow: 'hidden' },
  outline: { position: 'absolute', borderWidth: 2, borderRadius: space.sm, pointerEvents: 'none' },
  // Offset so that it floats above the finger, which would otherwise hide it.
  preview: {
    ...PREVIEW_SIZE,
    ...shadows.raised,
    position: 'absolute',
    left: GUTTER_WIDTH - PREVIEW_SIZE.width / 2,
    top: HEADER_HEIGHT - PREVIEW_SIZE.height - space.lg,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
});
