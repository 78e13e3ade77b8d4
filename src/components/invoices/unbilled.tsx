import { omit } from 'es-toolkit';
import Receipt from 'lucide-react-native/icons/receipt';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../hooks/business';
import type { UnbilledSummary } from '../../hooks/invoices';
import { useGo } from '../../hooks/navigation';
import { ActionButton, ItemRow } from '../common';
import { UnrecordedTimeBanner } from './UnrecordedTimeBanner';
import { useDraftInvoice } from './useDraftInvoice';

/** What a job has not billed, and the value before tax of the draft that would bill it. */
export function UnbilledRow({ summary }: { summary: UnbilledSummary }) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const { job, workRecordCount, lineCount, extraLineCount, needsPrice, suggestion } = summary;
  const billsQuote = suggestion.quoteIds.length > 0;
  const contents = billsQuote
    ? [extraLineCount > 0 && t('invoices.unbilled.extraLines', { count: extraLineCount })]
    : [
        workRecordCount > 0 && t('invoices.unbilled.workRecords', { count: workRecordCount }),
        lineCount > 0 && t('invoices.unbilled.lines', { count: lineCount }),
      ];
  return (
    <>
      <ItemRow
        title={t(billsQuote ? 'invoices.unbilled.byQuote' : 'invoices.unbilled.byActuals')}
        meta={[...contents, t('invoices.unbilled.beforeTax')]}
        pill={needsPrice && !billsQuote && { label: t('documents.needsPrice'), tone: 'warning' }}
        value={money(suggestion.subtotal)}
      />
      <UnrecordedTimeBanner jobId={job.id} minutes={summary.unrecordedMinutes} />
    </>
  );
}

/** Drafts the suggested invoice in one tap, and opens it. */
export function DraftSuggestionButton({ summary }: { summary: UnbilledSummary }) {
  const { t } = useTranslation();
  const go = useGo();
  const createDraft = useDraftInvoice();

  async function openDraft() {
    const id = await createDraft({
      ...omit(summary.suggestion, ['subtotal']),
      jobId: summary.job.id,
    });
    if (id) {
      go.push('Invoice', { id });
    }
  }

  return (
    <ActionButton
      grow
      look="tinted"
      icon={Receipt}
      label={t('invoices.unbilled.draft')}
      onPress={openDraft}
    />
  );
}
