import { isAddedVariation } from '@jobwren/domain/quotes/quotes';
import type { Row } from '@jobwren/domain/records/collections';
import { say } from '@jobwren/domain/text/say';
import { i18n } from '../../i18n';
import type { PillProps } from '../common';

const toneOf = {
  new: 'info',
  contacted: 'teal',
  quoted: 'violet',
  won: 'good',
  lost: 'neutral',
  draft: 'neutral',
  sent: 'info',
  accepted: 'good',
  declined: 'danger',
  converted: 'violet',
  scheduled: 'info',
  active: 'teal',
  on_hold: 'warning',
  complete: 'good',
  invoiced: 'violet',
  todo: 'neutral',
  in_progress: 'teal',
  done: 'good',
} as const;

export const leadPill = ({ stage }: Pick<Row<'leads'>, 'stage'>): PillProps => ({
  label: say(`sales.stages.${stage}`),
  tone: toneOf[stage],
});

export const quotePill = (quote: Row<'quotes'>): PillProps => ({
  label: i18n.t(isAddedVariation(quote) ? 'variations.added' : `quotes.statuses.${quote.status}`),
  tone: toneOf[quote.status],
});

/** A job that ended with nothing billed is "Closed". So is any invoiced job for a field worker. */
export const jobPill = ({ status, billed }: Row<'jobs'>): PillProps =>
  status === 'invoiced' && Number(billed) === 0
    ? { label: i18n.t('jobs.closed'), tone: 'neutral' }
    : { label: i18n.t(`jobs.statuses.${status}`), tone: toneOf[status] };

export const taskPill = ({ status }: Row<'tasks'>): PillProps => ({
  label: i18n.t(`jobs.taskStatuses.${status}`),
  tone: toneOf[status],
});

/** Only the server gives numbers. Until it has, a document is a draft. */
export const numberOf = ({ number }: { number: string | null }) =>
  number ?? say('common.document.draft');
