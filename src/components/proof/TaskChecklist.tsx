import { getChecklistItems, tickChecklistItem } from '@jobwren/domain/proof/checklist';
import type { Row } from '@jobwren/domain/records/collections';
import { useFormats, useNames } from '../../hooks/business';
import { usePerform } from '../../hooks/local';
import { Section, TickRow } from '../common';
import { formatChecklistProgress } from './checklistLabel';

/** Renders nothing for a task without a checklist. */
export function TaskChecklist({ task }: { task: Row<'tasks'> }) {
  const perform = usePerform();
  const getNames = useNames();
  const { dayAndTime } = useFormats();
  const items = getChecklistItems(task);
  if (items.length === 0) {
    return null;
  }
  return (
    <Section title={formatChecklistProgress(task)}>
      {items.map(({ item, tick }) => (
        <TickRow
          key={item}
          title={item}
          fullTitle
          meta={tick && [getNames(tick.userId), dayAndTime(tick.at)]}
          ticked={!!tick}
          onChange={done => perform(tickChecklistItem, { id: task.id, item, done })}
        />
      ))}
    </Section>
  );
}
