import { generateId, generateIdAndTotal } from './inputSource';

export const isUnconverted = quote => quote.status !== 'converted';

export const quoteGenerators = {
  'POST /quotes': ({ pickOne, pickId, pickRow, nextLabel }) => {
    const generateRecipient = pickOne([
      () => ({ leadId: pickId('leads') }),
      () => ({ clientId: pickId('clients') }),
      () => {
        const site = pickRow('sites');
        return { clientId: site.clientId, siteId: site.id };
      },
    ]);
    return { title: nextLabel(), ...generateRecipient() };
  },
  'POST /variations': ({ pickId, nextLabel }) => ({ jobId: pickId('jobs'), title: nextLabel() }),
  'PATCH /quotes/:id': ({ pickId, pickFields, nextLabel, nextTaxRate }) => ({
    id: pickId('quotes', isUnconverted),
    ...pickFields({ title: nextLabel(), specification: nextLabel(), taxRate: nextTaxRate() }),
  }),
  'DELETE /quotes/:id': generateId('quotes', isUnconverted),
  'POST /quotes/:id/duplicate': generateId('quotes'),
  'POST /quotes/:id/margin': ({ pickId, nextDecimal }) => ({
    id: pickId('quotes', isUnconverted),
    marginPct: nextDecimal(80),
  }),
  'POST /quotes/:id/move-line': ({ random, pickRow }) => {
    const line = pickRow('lineItems', row => row.parentType === 'quote');
    return { id: line.parentId, lineId: line.id, index: random.nextInteger(0, 4) };
  },
  'POST /quotes/:id/send': ({ pickRow, listRows, nextEmail }) => {
    const { id, total } = pickRow('quotes', isUnconverted);
    const pendingFiles = listRows(
      'files',
      file => file.quoteId === id && file.uploadState === 'pending',
    );
    return {
      id,
      expectedTotal: total,
      to: nextEmail(),
      serverUrl: 'http://127.0.0.1',
      pendingFileIds: pendingFiles.map(file => file.id),
    };
  },
  'POST /quotes/:id/hand-over': generateIdAndTotal('quotes', isUnconverted),
  'POST /quotes/:id/accept': generateId(
    'quotes',
    quote => isUnconverted(quote) && quote.total !== '0.00',
  ),
  'POST /quotes/:id/decline': generateId('quotes', isUnconverted),
  'POST /quotes/:id/convert': generateId('quotes', quote => quote.status === 'accepted'),
};
