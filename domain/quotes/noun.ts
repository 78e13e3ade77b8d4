import type { Row } from '../records/collections';
import { say } from '../text/say';

/** "quote" or "variation", for use inside a sentence. */
export const getQuoteNoun = (quote: Row<'quotes'>) =>
  say(quote.variationOfJobId ? 'variations.noun' : 'quotes.noun');
