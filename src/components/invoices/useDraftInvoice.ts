import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import type { z } from 'zod';
import { Refusal } from '@jobwren/domain/core/refusal';
import { draftInvoice, type draftInput } from '@jobwren/domain/invoices/draft';
import { usePerform } from '../../hooks/local';
import { useConfirm } from '../common';

/**
 * Returns a function that drafts an invoice and resolves to its id. It asks before billing both
 * the quote and the actual work, and resolves to null if the user declines.
 */
export function useDraftInvoice() {
  const { t } = useTranslation();
  const perform = usePerform();
  const confirm = useConfirm();

  return async (values: z.input<typeof draftInput>): Promise<string | null> => {
    const input = { ...values, id: uuid() };
    try {
      return await perform(draftInvoice, input);
    } catch (error) {
      if (!(error instanceof Refusal) || error.problem.code !== 'invoices.quoteAndActuals') {
        throw error;
      }
      const isConfirmed = await confirm({
        title: t('invoices.billBothTitle'),
        text: error.problem.detail,
        yes: t('invoices.billBoth'),
      });
      return isConfirmed ? perform(draftInvoice, { ...input, allowQuoteAndActuals: true }) : null;
    }
  };
}
