import { isEqual, uniq } from 'es-toolkit';
import { getMovedSpan } from '@jobwren/domain/schedule/bookings';
import { findConflicts, replaceAssignee } from '@jobwren/domain/schedule/calendar';
import type { TimeSpan } from '@jobwren/domain/schedule/workingTime';
import { useBusiness } from '../../../hooks/business';
import { useGridDrag } from '../grid/useGridDrag';
import { useMoveBooking } from '../useBookingMove';
import { findColumnAt, type BoardColumn, type BoardLayout, type BoardTask } from './boardLayout';

export interface DropTarget extends TimeSpan {
  column: BoardColumn;
  assigneeIds: string[];
  isDoubleBooked: boolean;
}

/** Dragging on the calendar: the column gives the assignee, and `layout` gives the start. */
export function useBoardDrag(layout: BoardLayout) {
  const business = useBusiness();
  const moveBooking = useMoveBooking();
  return useGridDrag<BoardTask, DropTarget>({
    scrollsVertically: true,
    resolveTarget(dragged, position) {
      const { task, item } = dragged;
      const column = findColumnAt(layout.columns, position.pointer.x);
      if (!column) {
        return null;
      }
      const start = layout.getDropStart(dragged, position);
      const assigneeIds = replaceAssignee(task.assigneeIds, item?.userId ?? null, column.userId);
      const span = getMovedSpan({ ...task, assigneeIds }, start, business);
      const shownTasks = uniq(layout.cards.map(card => card.item.task));
      const conflicts = findConflicts({ ...task, ...span, assigneeIds }, shownTasks, business);
      return { ...span, column, assigneeIds, isDoubleBooked: conflicts.length > 0 };
    },
    async onDrop({ task }, { start, end, assigneeIds }) {
      const isReassigned = !isEqual(assigneeIds, task.assigneeIds);
      if (isReassigned || start !== task.start) {
        await moveBooking({ id: task.id, start, end, ...(isReassigned && { assigneeIds }) });
      }
    },
  });
}
