import { isEqual, pick } from 'es-toolkit';
import { useEffect } from 'react';
import type { z } from 'zod';
import type { Row } from '@jobwren/domain/records/collections';
import {
  rescheduleTask,
  restoreBookings,
  type BookingSnapshot,
} from '@jobwren/domain/schedule/operations';
import { useAppDispatch, useWorkspace } from '../../hooks/contexts';
import { usePerform } from '../../hooks/local';
import { useRemembered } from '../../hooks/remembered';
import { ui } from '../../store/ui';

// The move is UI state, so that the calendar can undo one that was made in the reschedule form.
const LAST_MOVE_KEY = 'schedule/lastMove';

interface BookingMove {
  taskId: string;
  /** The values before the move, of the task and of each task that it pushed. */
  bookings: BookingSnapshot[];
}

/** The values that restore `before`, or null if `after` has the same booking. */
function buildSnapshot(before: Row<'tasks'>, after = before): BookingSnapshot | null {
  if (!isEqual(before.assigneeIds, after.assigneeIds)) {
    return pick(before, ['id', 'start', 'end', 'assigneeIds']);
  }
  const isMoved = before.start !== after.start || before.end !== after.end;
  return isMoved ? pick(before, ['id', 'start', 'end']) : null;
}

/** Returns a function that reschedules a task and records what is needed to undo it. */
export function useMoveBooking() {
  const { view } = useWorkspace().replica;
  const perform = usePerform();
  const [, setLastMove] = useRemembered<BookingMove | null>(LAST_MOVE_KEY, null);
  return async (input: z.input<typeof rescheduleTask.input>) => {
    const jobId = view.get('tasks', input.id)?.jobId;
    const tasksBefore = view.list('tasks', jobId ? { jobId } : { id: input.id });
    await perform(rescheduleTask, input);
    const bookings = tasksBefore.flatMap(
      before => buildSnapshot(before, view.get('tasks', before.id)) ?? [],
    );
    if (bookings.length > 0) {
      setLastMove({ taskId: input.id, bookings });
    }
  };
}

/** The last move that was made while the calling screen was mounted. */
export function useLastMove() {
  const dispatch = useAppDispatch();
  const perform = usePerform();
  const [lastMove, setLastMove] = useRemembered<BookingMove | null>(LAST_MOVE_KEY, null);
  useEffect(() => {
    const clearLastMove = () => {
      dispatch(ui.actions.forgotten(LAST_MOVE_KEY));
    };
    clearLastMove();
    return clearLastMove;
  }, [dispatch]);

  async function undoMove({ taskId, bookings }: BookingMove) {
    await perform(restoreBookings, { id: taskId, bookings });
    setLastMove(null);
  }

  return { lastMove, undoMove, dismissMove: () => setLastMove(null) };
}
