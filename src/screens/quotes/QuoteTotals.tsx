import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { totalsOf } from '@jobwren/domain/money/totals';
import { getExpectedProfit } from '@jobwren/domain/quotes/profit';
import type { Row } from '@jobwren/domain/records/collections';
import { FigureStrip } from '../../components/documents/FigureStrip';
import { useBusiness, useFormats } from '../../hooks/business';

interface QuoteTotalsProps {
  lines: Row<'lineItems'>[];
  taxRate: string;
}

export const QuoteTotals = memo(({ lines, taxRate }: QuoteTotalsProps) => {
  const { t } = useTranslation();
  const [{ taxLabel }, { number }] = [useBusiness(), useFormats()];
  const { subtotal, tax, total } = totalsOf(lines, taxRate);
  const hasSingleRate = lines.every(line => (line.taxRate ?? taxRate) === taxRate);
  return (
    <FigureStrip
      figures={[
        { label: t('documents.profit'), amount: getExpectedProfit(lines), isProfit: true },
        { label: t('quotes.subtotal'), amount: subtotal },
        { label: hasSingleRate ? `${taxLabel} ${number(taxRate)}%` : taxLabel, amount: tax },
        { label: t('quotes.total'), amount: total, strong: true },
      ]}
    />
  );
});
