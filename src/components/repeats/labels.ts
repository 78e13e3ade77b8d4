import type { Row } from '@jobwren/domain/records/collections';
import { hasRepeatEnded } from '@jobwren/domain/repeats/recurrence';
import { i18n } from '../../i18n';
import type { PillProps } from '../common';

const STATUS_TONES = {
  active: 'good',
  paused: 'warning',
  stopped: 'neutral',
  ended: 'neutral',
} as const;

export function getRepeatPill(repeat: Row<'repeatJobs'>): PillProps {
  const status = repeat.status !== 'stopped' && hasRepeatEnded(repeat) ? 'ended' : repeat.status;
  return { label: i18n.t(`repeats.statuses.${status}`), tone: STATUS_TONES[status] };
}

/** For example "Every 3 months". */
export const formatFrequency = ({ unit, interval }: Row<'repeatJobs'>) =>
  i18n.t(`repeats.every.${unit}`, { count: interval });
