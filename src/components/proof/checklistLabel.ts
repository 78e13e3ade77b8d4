import { getChecklistItems } from '@jobwren/domain/proof/checklist';
import { parseChecklist } from '@jobwren/domain/proof/checklistFields';
import type { Row } from '@jobwren/domain/records/collections';
import { i18n } from '../../i18n';

/** For example "Checklist 2 of 5". Empty for a task without a checklist. */
export function formatChecklistProgress(task: Row<'tasks'>): string {
  const items = getChecklistItems(task);
  const done = items.filter(({ tick }) => tick).length;
  return items.length > 0 ? i18n.t('proof.checklistProgress', { done, total: items.length }) : '';
}

/** For example "5 checklist items". Empty for an empty `checklist`. */
export function formatChecklistSize(checklist: string): string {
  const count = parseChecklist(checklist).length;
  return count > 0 ? i18n.t('proof.checklistSize', { count }) : '';
}
