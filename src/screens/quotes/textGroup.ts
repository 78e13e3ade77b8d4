import type { Row } from '@jobwren/domain/records/collections';

/** The i18n group that calls `quote` a quote or a variation. */
export const getTextGroup = (quote: Row<'quotes'>) =>
  quote.variationOfJobId ? 'variations' : 'quotes';
