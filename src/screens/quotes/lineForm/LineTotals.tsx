import { useTranslation } from 'react-i18next';
import { FigureStrip } from '../../../components/documents/FigureStrip';
import { getLineTotals } from './typedPrice';
import { useLineValue, type LineForm } from './useLineForm';

/** Renders nothing until the line has a price, which leaves room for the suggestions. */
export function LineTotals({ form }: { form: LineForm }) {
  const { t } = useTranslation();
  const totals = getLineTotals({
    qty: useLineValue(form, 'qty'),
    cost: useLineValue(form, 'cost'),
    sell: useLineValue(form, 'sell'),
  });
  return (
    totals && (
      <FigureStrip
        figures={[
          { label: t('documents.profit'), amount: totals.profit, isProfit: true },
          { label: t('documents.amount'), amount: totals.amount, strong: true },
        ]}
      />
    )
  );
}
