import type { Row } from '../records/collections';
import { addDays } from '../time/zone';

type Quote = Row<'quotes'>;

export const getDefaultExpiryDate = (business: Row<'business'>, today: string) =>
  addDays(today, business.quoteValidDays);

/** The client has neither accepted nor declined the quote. */
export const isUndecided = ({ status }: Quote) => status === 'draft' || status === 'sent';

/** A quote is valid through its `expiryDate`. Only an undecided quote expires. */
export const isExpired = (quote: Quote, today: string) =>
  isUndecided(quote) && quote.expiryDate !== null && quote.expiryDate < today;
