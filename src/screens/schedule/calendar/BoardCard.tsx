import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CalendarItem } from '@jobwren/domain/schedule/calendar';
import { dotted } from '../../../components/common';
import { useFormats, useNames } from '../../../hooks/business';
import { Draggable } from '../grid/Draggable';
import type { Frame } from '../grid/gridController';
import type { DragHandlers } from '../grid/useGridDrag';
import type { BoardTask } from './boardLayout';
import { BookingCard, useJobTitle } from './BookingCard';

const MIN_WIDTH_FOR_END_TIME = 160;

interface BoardCardProps {
  item: CalendarItem;
  frame: Frame;
  handlers?: DragHandlers<BoardTask>;
  isLifted: boolean;
  onSelect(selection: BoardTask): void;
}

/** A booking on the grid. It is memoized because the board renders at every step of a drag. */
export const BoardCard = memo(({ item, frame, handlers, isLifted, onSelect }: BoardCardProps) => {
  const { t } = useTranslation();
  const formats = useFormats();
  const getNames = useNames();
  const { task, userId, start, end } = item;
  const isDoubleBooked = item.conflicts.length > 0;
  const jobTitle = useJobTitle(task);
  const timeText =
    frame.width >= MIN_WIDTH_FOR_END_TIME
      ? `${formats.time(start)} – ${formats.time(end)}`
      : formats.time(start);
  return (
    <Draggable<BoardTask>
      item={{ task, item }}
      handlers={handlers}
      label={dotted(
        task.name,
        timeText,
        jobTitle,
        userId ? getNames(userId) : t('schedule.unassigned'),
        formats.span(start, end),
        isDoubleBooked && t('schedule.doubleBooked'),
      )}
      onPress={() => onSelect({ task, item })}
      style={[styles.card, frame, isLifted && styles.lifted]}
    >
      <BookingCard
        task={task}
        timeText={timeText}
        height={frame.height}
        isDoubleBooked={isDoubleBooked}
      />
    </Draggable>
  );
});

const styles = StyleSheet.create({ card: { position: 'absolute' }, lifted: { opacity: 0.4 } });
