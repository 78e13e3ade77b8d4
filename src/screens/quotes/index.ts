import type { Row } from '@jobwren/domain/records/collections';
import type { Screens } from '../../hooks/navigation';
import { LineFormScreen } from './LineFormScreen';
import { QuoteFormScreen } from './QuoteFormScreen';
import { QuoteScreen } from './QuoteScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Quote: { id: string };
      QuoteForm: { id: string };
      LineForm: Pick<Row<'lineItems'>, 'parentType' | 'parentId'> & { id?: string };
    }
  }
}

export const quoteScreens: Screens = {
  Quote: QuoteScreen,
  QuoteForm: QuoteFormScreen,
  LineForm: LineFormScreen,
};
