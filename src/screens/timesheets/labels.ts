import type { Row } from '@jobwren/domain/records/collections';
import { say } from '@jobwren/domain/text/say';
import type { TimeStatus } from '@jobwren/domain/timesheets/days';
import type { PillProps } from '../../components/common';
import { i18n } from '../../i18n';

export const toneByStatus = {
  flagged: 'danger',
  running: 'teal',
  pending: 'warning',
  approved: 'good',
} as const;

export const getStatusPill = (status: TimeStatus): PillProps => ({
  label: say(`timesheets.statuses.${status}`),
  tone: toneByStatus[status],
});

export const getFlagPill = (flag: NonNullable<Row<'timeEntries'>['flag']>): PillProps => ({
  label: i18n.t(`timesheets.flags.${flag}`),
  tone: 'danger',
});

/** Formats as "7 h 30 min", "8 h" or "45 min". */
export function formatDuration(totalMinutes: number): string {
  const values = { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
  if (values.minutes === 0) {
    return i18n.t('common.hours', values);
  }
  return i18n.t(values.hours > 0 ? 'timesheets.hoursAndMinutes' : 'timesheets.minutes', values);
}

/** Formats as "7:30", for a narrow cell. */
export const formatShortDuration = (totalMinutes: number) =>
  `${Math.floor(totalMinutes / 60)}:${String(totalMinutes % 60).padStart(2, '0')}`;
