import { compact, sortBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { cents, sum } from '@jobwren/domain/money/decimal';
import type { Row } from '@jobwren/domain/records/collections';
import { useFormats } from '../../hooks/business';
import { useRecord, useRecords } from '../../hooks/local';
import { ItemRow, Section } from '../common';
import { QuoteRow } from '../quotes/QuoteRow';

/** The job's quote and its variations. Renders nothing for a job without variations. */
export function JobVariations({ job }: { job: Row<'jobs'> }) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const jobQuote = useRecord('quotes', job.quoteId);
  const variations = useRecords('quotes', { variationOfJobId: job.id });
  if (variations.length === 0) {
    return null;
  }
  const quotes = compact([jobQuote, ...sortBy(variations, ['createdAt'])]);
  const agreedTotals = quotes
    .filter(quote => quote.status === 'converted')
    .map(quote => quote.total);
  return (
    <Section title={t('variations.section')}>
      {quotes.map(quote => (
        <QuoteRow key={quote.id} quote={quote} />
      ))}
      {agreedTotals.length > 1 && (
        <ItemRow title={t('variations.agreedTotal')} value={money(cents(sum(agreedTotals)))} />
      )}
    </Section>
  );
}
