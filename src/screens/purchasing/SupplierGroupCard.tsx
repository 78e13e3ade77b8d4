import Truck from 'lucide-react-native/icons/truck';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { lineWrites } from '@jobwren/domain/lines/operations';
import type { SupplierGroup } from '@jobwren/domain/purchasing/orderSplit';
import type { Row } from '@jobwren/domain/records/collections';
import {
  Banner,
  ChoiceSheet,
  Inline,
  ItemRow,
  RoundButton,
  Section,
  Stack,
  TickRow,
} from '../../components/common';
import { useFormats } from '../../hooks/business';
import { usePerform, useRecord } from '../../hooks/local';
import { useGo } from '../../hooks/navigation';
import { useSupplierChoices } from '../../hooks/prices';
import { formatQuantityAtCost } from './formatQuantityAtCost';

type Line = Row<'lineItems'>;

interface SupplierGroupCardProps {
  /** Every unordered line of one supplier, selected or not. */
  group: SupplierGroup;
  /** The selected part of `group`, if any. */
  selection?: SupplierGroup;
  onToggleLine(lineId: string): void;
  /** Called when the user starts to change a line's supplier or a supplier's email address. */
  onEdit(): void;
}

function AssignSupplierSheet({ lines, onClose }: { lines: Line[]; onClose(): void }) {
  const { t } = useTranslation();
  const perform = usePerform();

  async function assignSupplier([supplierId]: string[]) {
    for (const line of lines.filter(candidate => candidate.supplierId !== supplierId)) {
      // A code from one supplier's list would name a different product at another.
      const code = line.supplierId ? '' : line.code;
      await perform(lineWrites.update, { id: line.id, supplierId, code, priceItemId: null });
    }
  }

  return (
    <ChoiceSheet
      {...useSupplierChoices()}
      title={t('purchasing.supplier')}
      chosen={[lines[0]?.supplierId ?? '']}
      onChange={assignSupplier}
      onClose={onClose}
    />
  );
}

/** The preview of one order, with the means to fix what blocks it. */
export function SupplierGroupCard({
  group,
  selection,
  onToggleLine,
  onEdit,
}: SupplierGroupCardProps) {
  const { t } = useTranslation();
  const navigation = useGo();
  const formats = useFormats();
  const supplier = useRecord('suppliers', group.supplierId);
  const [linesToAssign, setLinesToAssign] = useState<Line[]>();

  function openSupplierSheet(lines: Line[]) {
    onEdit();
    setLinesToAssign(lines);
  }

  function openSupplierForm() {
    onEdit();
    navigation.navigate('SupplierForm', { id: supplier?.id });
  }

  return (
    <Stack gap="sm">
      {selection && !supplier && (
        <Banner
          tone="warning"
          text={t('purchasing.builder.needsSupplier', { count: selection.lines.length })}
          action={{ label: t('common.choose'), onPress: () => openSupplierSheet(selection.lines) }}
        />
      )}
      {selection && supplier?.email === '' && (
        <Banner
          tone="warning"
          text={t('purchasing.builder.needsEmail', { name: supplier.name })}
          action={{
            label: t('purchasing.builder.addEmail'),
            onPress: openSupplierForm,
          }}
        />
      )}
      <Section>
        <ItemRow
          title={supplier?.name ?? t('purchasing.noSupplier')}
          meta={[supplier?.email]}
          pill={!selection && { label: t('purchasing.builder.notOrdered') }}
          value={!!selection && formats.money(selection.subtotal)}
        />
        {group.lines.map(line => (
          <Inline key={line.id} gap="xs">
            <Stack grow>
              <TickRow
                title={line.description}
                meta={[line.code, formatQuantityAtCost(line, formats)]}
                pill={line.needsPrice && { label: t('documents.needsPrice'), tone: 'warning' }}
                ticked={!!selection?.lines.includes(line)}
                onChange={() => onToggleLine(line.id)}
              />
            </Stack>
            <RoundButton
              icon={Truck}
              label={t('purchasing.builder.chooseSupplierFor', { name: line.description })}
              onPress={() => openSupplierSheet([line])}
            />
          </Inline>
        ))}
      </Section>
      {linesToAssign && (
        <AssignSupplierSheet lines={linesToAssign} onClose={() => setLinesToAssign(undefined)} />
      )}
    </Stack>
  );
}
