import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { intersection, omit } from 'es-toolkit';
import type { z } from 'zod';
import { refuseField } from '@jobwren/domain/core/refusal';
import type { draftInput } from '@jobwren/domain/invoices/draft';
import type { JobBilling } from '@jobwren/domain/invoices/jobBilling';
import {
  previewDraftTotals,
  selectUnbilledActuals,
  suggestSources,
} from '@jobwren/domain/invoices/suggestion';
import type { Row } from '@jobwren/domain/records/collections';
import { useDraftInvoice } from '../../components/invoices/useDraftInvoice';
import { useMe } from '../../hooks/business';
import { useWorkspace } from '../../hooks/contexts';
import { useEntryForm, type EntryForm } from '../../hooks/forms';
import { useGo } from '../../hooks/navigation';

export type InvoiceSource = 'actuals' | 'quote' | 'deposit' | 'progress' | 'manual';

interface Values {
  source: InvoiceSource;
  quoteIds: string[];
  workRecordIds: string[];
  lineIds: string[];
  deductInstalments: boolean;
  basis: 'percent' | 'amount';
  percent: string;
  amount: string;
  layout: Row<'invoices'>['layout'];
}

export type NewInvoiceForm = EntryForm<Values>;

export const isInstalment = (source: InvoiceSource) =>
  source === 'deposit' || source === 'progress';

/** Returns what is ticked when the user chooses `source`. */
export function getDefaultSelection(billing: JobBilling, source: InvoiceSource) {
  if (source === 'actuals') {
    return omit(selectUnbilledActuals(billing), ['subtotal']);
  }
  const quoteIds = source === 'manual' ? [] : billing.openQuotes.map(({ quote }) => quote.id);
  return {
    quoteIds: isInstalment(source) ? quoteIds.slice(0, 1) : quoteIds,
    workRecordIds: [],
    lineIds: [],
  };
}

/** Drops the ids that another phone has claimed since they were ticked. */
const filterAvailableIds = (ids: string[], available: { id: string }[]) =>
  intersection(
    ids,
    available.map(item => item.id),
  );

function buildDraftInput(billing: JobBilling, values: Values): z.input<typeof draftInput> {
  const { source, basis } = values;
  const input = {
    jobId: billing.job.id,
    layout: values.layout,
    quoteIds: values.quoteIds,
    workRecordIds: filterAvailableIds(values.workRecordIds, billing.claimable.workRecords),
    lineIds: filterAvailableIds(values.lineIds, billing.claimable.lines),
  };
  if (!isInstalment(source)) {
    return { ...input, deductInstalments: source === 'actuals' && values.deductInstalments };
  }
  const typedValue = values[basis].trim() || refuseField(basis, 'common.field.required');
  return { ...input, instalmentType: source, [basis]: typedValue };
}

/** Returns the form, and the totals of the draft that it would create (null while it is invalid). */
export function useNewInvoiceForm(billing: JobBilling) {
  const go = useGo();
  const me = useMe();
  const { replica } = useWorkspace();
  const createDraft = useDraftInvoice();
  const source = suggestSources(billing).quoteIds.length > 0 ? 'quote' : 'actuals';
  const initial: Values = {
    ...getDefaultSelection(billing, source),
    source,
    deductInstalments: true,
    basis: 'percent',
    percent: '',
    amount: '',
    layout: 'detailed',
  };
  const form: NewInvoiceForm = useEntryForm({
    initial,
    async submit(values) {
      const id = await createDraft(buildDraftInput(billing, values));
      if (id) {
        go.replace('Invoice', { id });
      } else {
        // The form ignores a second submit until a value is set.
        form.set({ layout: values.layout });
      }
    },
  });

  const watchedValues = (Object.keys(initial) as (keyof Values)[]).map(name => form.watch(name));
  // Another write can create or claim a ticked item without changing the form's values.
  const { workRecords, lines } = billing.claimable;
  const claimableIds = [...workRecords, ...lines].map(item => item.id);
  const preview = useQuery({
    queryKey: ['draftTotals', billing.job.id, watchedValues, claimableIds],
    queryFn: () => previewDraftTotals(replica.view, me, buildDraftInput(billing, form.values())),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return { form, totals: preview.data ?? null };
}
