import { useTranslation } from 'react-i18next';
import { marginPercent } from '@jobwren/domain/core/fields';
import { getDefaultMargin } from '@jobwren/domain/lines/price';
import { lineAmount, priceFromMargin } from '@jobwren/domain/money/pricing';
import { applyMaterialMargin, isCostedMaterial } from '@jobwren/domain/quotes/lineOperations';
import type { Row } from '@jobwren/domain/records/collections';
import { ActionButton, Banner, Sheet } from '../../components/common';
import { TextField } from '../../components/form';
import { useBusiness } from '../../hooks/business';
import { useEntryForm } from '../../hooks/forms';
import { usePerform } from '../../hooks/local';
import { QuoteTotals } from './QuoteTotals';

type Line = Row<'lineItems'>;

function previewMargin(line: Line, marginPct: string): Line {
  return isCostedMaterial(line)
    ? { ...line, amount: lineAmount(line.qty, priceFromMargin(line.cost, marginPct).sell) }
    : line;
}

interface MarginSheetProps {
  quote: Row<'quotes'>;
  lines: Line[];
  onClose(): void;
}

/** Applies one margin to all materials, and previews the totals while it is typed. */
export function MarginSheet({ quote, lines, onClose }: MarginSheetProps) {
  const { t } = useTranslation();
  const perform = usePerform();
  const form = useEntryForm({
    initial: { marginPct: getDefaultMargin('material', useBusiness(), quote) },
    submit: values => perform(applyMaterialMargin, { ...values, id: quote.id }).then(onClose),
  });
  const margin = marginPercent.safeParse(form.watch('marginPct')).data;
  const count = lines.filter(isCostedMaterial).length;

  return (
    <Sheet title={t('quotes.margin.title')} onClose={onClose}>
      <TextField
        {...form.field('marginPct')}
        label={t('documents.margin')}
        hint={t('quotes.margin.hint')}
        kind="signed"
        unit="%"
        autoFocus
        onEnter={form.submit}
      />
      {!!form.failure && <Banner tone="danger" text={form.failure} />}
      <QuoteTotals
        lines={margin ? lines.map(line => previewMargin(line, margin)) : lines}
        taxRate={quote.taxRate}
      />
      <ActionButton label={t('quotes.margin.apply', { count })} onPress={form.submit} />
    </Sheet>
  );
}
