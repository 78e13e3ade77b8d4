import { useTranslation } from 'react-i18next';
import { multiplyQuantity } from '@jobwren/domain/kits/pricing';
import type { Row } from '@jobwren/domain/records/collections';
import { Banner, Section, type PillProps } from '../../components/common';
import { usePagedRows } from '../../components/common/usePagedRows';
import { LineRow } from '../../components/documents/LineRow';
import { useKitTasks, type PriceLookup } from '../../hooks/kits';
import { KitTaskRow } from './KitTaskRow';

type Line = Row<'lineItems'>;

interface KitPreviewProps {
  kitId: string;
  kitQty: string;
  /** The kit's lines, already multiplied by `kitQty` and repriced. */
  lines: Line[];
  lookup: PriceLookup;
}

/** The lines and tasks that adding a kit would create. */
export function KitPreview({ kitId, kitQty, lines, lookup }: KitPreviewProps) {
  const { t } = useTranslation();
  const tasks = useKitTasks(kitId);
  const { visibleRows, showMoreButton } = usePagedRows(lines, 40);
  const { unlistedLines, pendingLines } = lookup;

  function getPill({ id }: Line): PillProps | false {
    if (unlistedLines.some(line => line.id === id)) {
      return { label: t('kits.add.unlisted'), tone: 'warning' };
    }
    return (
      pendingLines.some(line => line.id === id) && { label: t('kits.add.pending'), tone: 'info' }
    );
  }

  return (
    <>
      {unlistedLines.length > 0 && (
        <Banner
          tone="warning"
          text={t('kits.add.unlistedCount', { count: unlistedLines.length })}
        />
      )}
      {pendingLines.length > 0 && <Banner text={t('kits.add.pendingHint')} />}
      {lines.length > 0 && (
        <Section title={t('documents.lines')}>
          {visibleRows.map(line => (
            <LineRow key={line.id} line={line} pill={getPill(line)} />
          ))}
          {showMoreButton}
        </Section>
      )}
      {tasks.length > 0 && (
        <Section title={t('jobs.tasks')}>
          {tasks.map(task => (
            <KitTaskRow
              key={task.id}
              task={{ ...task, estHours: multiplyQuantity(task.estHours, kitQty) }}
              siblings={tasks}
            />
          ))}
        </Section>
      )}
    </>
  );
}
