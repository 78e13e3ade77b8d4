import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getPlannedQty, getUsedQty, markMaterialUsed } from '@jobwren/domain/jobs/materials';
import { exact } from '@jobwren/domain/money/decimal';
import { lineAmount } from '@jobwren/domain/money/pricing';
import type { Row } from '@jobwren/domain/records/collections';
import {
  Inline,
  ItemRow,
  RoundButton,
  Section,
  Stack,
  Txt,
  type PillProps,
} from '../../components/common';
import { usePagedRows } from '../../components/jobs/usePagedRows';
import { useFormats, useIsOffice, useMe, useNames } from '../../hooks/business';
import { useLines } from '../../hooks/documents';
import { usePerform } from '../../hooks/local';
import { useGo } from '../../hooks/navigation';
import { colors } from '../../theme';
import { MaterialUseSheet } from './MaterialUseSheet';

type Line = Row<'lineItems'>;

function Cell({ label, value, color }: { label: string; value: string; color?: string }) {
  return (
    <Stack gap="none" grow role="group" aria-label={`${label}: ${value}`}>
      <Txt variant="meta">{label}</Txt>
      <Txt figures color={color ?? colors.text}>
        {value}
      </Txt>
    </Stack>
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
    <Inline top>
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

function MaterialRow({ line }: { line: Line }) {
  const { t } = useTranslation();
  const [go, perform, getNames] = [useGo(), usePerform(), useNames()];
  const isOffice = useIsOffice();
  const isOwnLine = useMe().id === line.addedBy;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { id, parentId } = line;
  const isPlanned = getPlannedQty(line) !== null;
  const openForm =
    (isOffice || isOwnLine) && !line.invoiceId
      ? () => go.navigate('LineForm', { parentType: 'job', parentId, id })
      : undefined;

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
        onPress={isPlanned ? () => setIsSheetOpen(true) : openForm}
        trailing={
          !line.used && (
            <RoundButton
              icon={Check}
              label={t('jobs.materials.markUsed', { name: line.description })}
              onPress={() => perform(markMaterialUsed, { id })}
            />
          )
        }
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
