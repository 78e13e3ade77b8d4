import { convertQuote } from './convert';
import { acceptQuote, declineQuote, quoteWrites } from './quotes';

export const quoteOperations = [
  ...Object.values(quoteWrites),
  acceptQuote,
  declineQuote,
  convertQuote,
];
