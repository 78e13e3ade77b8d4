import type { Screens } from '../../hooks/navigation';
import { LineFormScreen } from './lineForm/LineFormScreen';
import type { LineParent } from './lineForm/useLineForm';
import { QuoteFormScreen } from './QuoteFormScreen';
import { QuoteScreen } from './QuoteScreen';
import { ReorderLinesScreen } from './ReorderLinesScreen';
import { SendQuoteScreen } from './SendQuoteScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Quote: { id: string };
      /** Edits `id`, duplicates `copyOfId`, or starts a new quote, optionally for `clientId`. */
      QuoteForm: { id?: string; copyOfId?: string; clientId?: string };
      ReorderLines: { quoteId: string };
      SendQuote: { id: string };
      LineForm: LineParent & { id?: string };
    }
  }
}

export const quoteScreens: Screens = {
  Quote: QuoteScreen,
  QuoteForm: QuoteFormScreen,
  ReorderLines: ReorderLinesScreen,
  SendQuote: SendQuoteScreen,
  LineForm: LineFormScreen,
};
