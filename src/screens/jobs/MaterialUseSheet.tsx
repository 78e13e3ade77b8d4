import { useTranslation } from 'react-i18next';
import {
  getPlannedQty,
  getUsedQty,
  markMaterialUnused,
  markMaterialUsed,
} from '@jobwren/domain/jobs/materials';
import type { Row } from '@jobwren/domain/records/collections';
import { ActionButton, Banner, Inline, Sheet, Txt } from '../../components/common';
import { TextField } from '../../components/form';
import { useFormats } from '../../hooks/business';
import { useEntryForm } from '../../hooks/forms';
import { usePerform } from '../../hooks/local';

interface MaterialUseSheetProps {
  line: Row<'lineItems'>;
  /** Opens the line's form. Undefined if the user may not edit the line. */
  onEdit?(): void;
  onClose(): void;
}

/** Records how much of a planned material was used. */
export function MaterialUseSheet({ line, onEdit, onClose }: MaterialUseSheetProps) {
  const { t } = useTranslation();
  const { number } = useFormats();
  const perform = usePerform();
  const { id, unit } = line;
  const form = useEntryForm({
    initial: { qty: getUsedQty(line) ?? line.qty },
    submit: ({ qty }) => perform(markMaterialUsed, { id, qty }).then(onClose),
  });

  function markUnused() {
    onClose();
    return perform(markMaterialUnused, { id });
  }

  function editLine() {
    onClose();
    onEdit?.();
  }

  return (
    <Sheet title={t('jobs.materials.sheetTitle')} onClose={onClose}>
      <Txt variant="strong" numberOfLines={2}>
        {line.description}
      </Txt>
      <TextField
        {...form.field('qty')}
        label={t('jobs.materials.usedQty')}
        hint={t('jobs.materials.plannedQty', {
          qty: number(getPlannedQty(line) ?? line.qty),
          unit,
        })}
        kind="decimal"
        unit={unit}
        onEnter={form.submit}
      />
      {!!form.failure && <Banner tone="danger" text={form.failure} />}
      <Inline wrap>
        {onEdit && (
          <ActionButton grow look="tinted" label={t('jobs.materials.edit')} onPress={editLine} />
        )}
        {line.used && !line.invoiceId && (
          <ActionButton
            grow
            look="tinted"
            label={t('jobs.materials.markUnused')}
            onPress={markUnused}
          />
        )}
        <ActionButton grow label={t('common.save')} onPress={form.submit} />
      </Inline>
    </Sheet>
  );
}
