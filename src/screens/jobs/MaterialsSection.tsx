import Plus from 'lucide-react-native/icons/plus';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getPlannedQty, getUsedQty, markMaterialUsed } from '@jobwren/domain/jobs/materials';
import { exact } from '@jobwren/domain/money/decimal';
import { lineAmount } from '@jobwren/domain/money/pricing';
import type { Row } from '@jobwren/domain/records/collections';
import {
  Inline,
  ItemRow,
  LabelledFigure,
  Section,
  Tappable,
  type PillProps,
} from '../../components/common';
import { usePagedRows } from '../../components/common/usePagedRows';
import { useFormats, useIsOffice, useMe, useNames } from '../../hooks/business';
import { useAccent } from '../../hooks/contexts';
import { useLines } from '../../hooks/documents';
import { usePerform } from '../../hooks/local';
import { useGo } from '../../hooks/navigation';
import { colors, size } from '../../theme';
import { MaterialUseSheet } from './MaterialUseSheet';

type Line = Row<'lineItems'>;

function Cell({ label, value, color }: { label: string; value: string; color?: string }) {
  return (
    <LabelledFigure
      label={label}
      value={value}
      variant="body"
      color={color ?? colors.text}
      style={styles.cell}
    />
  );
}

function QuantityCells({ line }: { line: Line }) {
  const { t } = useTranslation();
  const { number, money } = useFormats();
  const isOffice = useIsOffice();
  const [plannedQty, usedQty] = [getPlannedQty(line), getUsedQty(line)];
  const isOverPlan = plannedQty !== null && exact(usedQty ?? 0).gt(plannedQty);
  const emptyValue = t('jobs.materials.emptyValue');
  const formatQty = (qty: string | null) =>
    qty === null ? emptyValue : `${number(qty)} ${line.unit}`.trim();
  return (
    <Inline top wrap>
      <Cell label={t('jobs.planned')} value={formatQty(plannedQty)} />
      <Cell
        label={t('jobs.used')}
        value={formatQty(usedQty)}
        color={isOverPlan ? colors.danger : undefined}
      />
      {isOffice && (
        <Cell
          label={t('jobs.cost')}
          value={line.needsPrice ? emptyValue : money(lineAmount(line.qty, line.cost))}
        />
      )}
    </Inline>
  );
}

/** Ticking marks the planned quantity as used. Pressing it again calls `onEdit`, so nothing is undone by accident. */
function UsedCheckbox({ line, onEdit }: { line: Line; onEdit?(): void }) {
  const { t } = useTranslation();
  const perform = usePerform();
  const { strong } = useAccent();
  return (
    <Tappable
      role="checkbox"
      aria-checked={line.used}
      aria-label={t('jobs.materials.markUsed', { name: line.description })}
      disabled={line.used && !onEdit}
      onPress={() => (line.used ? onEdit?.() : perform(markMaterialUsed, { id: line.id }))}
      style={styles.checkbox}
    >
      {line.used ? <SquareCheck color={strong} /> : <Square color={colors.quiet} />}
    </Tappable>
  );
}

function MaterialRow({ line }: { line: Line }) {
  const { t } = useTranslation();
  const [go, getNames] = [useGo(), useNames()];
  const isOffice = useIsOffice();
  const isOwnLine = useMe().id === line.addedBy;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { id, parentId } = line;
  const isPlanned = getPlannedQty(line) !== null;
  const openForm =
    (isOffice || isOwnLine) && !line.invoiceId
      ? () => go.navigate('LineForm', { parentType: 'job', parentId, id })
      : undefined;
  const openEditor = isPlanned ? () => setIsSheetOpen(true) : openForm;

  function getPill(): PillProps | false {
    if (isOffice && line.needsPrice) {
      return { label: t('documents.needsPrice'), tone: 'warning' };
    }
    if (line.invoiceId) {
      return { label: t('jobs.billed'), tone: 'violet' };
    }
    return line.ordered && { label: t('jobs.materials.ordered'), tone: 'info' };
  }

  return (
    <>
      <ItemRow
        title={line.description}
        meta={[
          line.kind !== 'material' && t(`documents.kinds.${line.kind}`),
          !isPlanned &&
            line.addedBy &&
            t('jobs.materials.addedBy', { name: getNames(line.addedBy) }),
        ]}
        pill={getPill()}
        onPress={openEditor}
        trailing={<UsedCheckbox line={line} onEdit={openEditor} />}
      >
        <QuantityCells line={line} />
      </ItemRow>
      {isSheetOpen && (
        <MaterialUseSheet line={line} onEdit={openForm} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

/** A job's materials and sundries, with the planned quantity beside the used one. */
export function MaterialsSection({ jobId }: { jobId: string }) {
  const { t } = useTranslation();
  const go = useGo();
  const { visibleRows, showMoreButton } = usePagedRows(
    useLines(jobId).filter(line => line.kind !== 'labour'),
    50,
  );
  return (
    <Section
      title={t('jobs.tabs.materials')}
      empty={t('jobs.materials.none')}
      action={{
        label: t('jobs.materials.add'),
        icon: Plus,
        onPress: () => go.navigate('LineForm', { parentType: 'job', parentId: jobId }),
      }}
    >
      {visibleRows.map(line => (
        <MaterialRow key={line.id} line={line} />
      ))}
      {showMoreButton}
    </Section>
  );
}

const styles = StyleSheet.create({
  cell: { minWidth: '26%' },
  checkbox: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
