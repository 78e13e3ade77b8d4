import { removeLogo } from '../documents/logo';
import { convertQuote } from './convert';
import { duplicateQuote } from './duplicate';
import { applyMaterialMargin, moveQuoteLine } from './lineOperations';
import { acceptQuote, declineQuote, quoteWrites } from './quotes';
import { handOverQuote, sendQuote } from './send';

export const quoteOperations = [
  ...Object.values(quoteWrites),
  duplicateQuote,
  applyMaterialMargin,
  moveQuoteLine,
  sendQuote,
  handOverQuote,
  acceptQuote,
  declineQuote,
  convertQuote,
  removeLogo,
];
