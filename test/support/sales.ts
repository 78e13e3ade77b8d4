/** Creates a quote with one line of `sell` for `recipient`, which is `{ leadId }` or `{ clientId }`. */
export async function createQuote(office, recipient, sell = '100') {
  const quote = await office.post('/quotes', recipient);
  await office.post('/line-items', {
    parentType: 'quote',
    parentId: quote.id,
    description: 'Labour and materials',
    sell,
  });
  return quote;
}

export const createNote = (author, parentType, parent, text) =>
  author.post('/history', { parentType, parentId: parent.id, text });

/** Backdates a business's records, so that the closed ones are outside the working set. */
export async function archiveClosedRecords(server, { business }) {
  const { db } = server.services;
  const timestamp = new Date(Date.now() - 90 * 24 * 3600_000);
  for (const table of ['leads', 'quotes', 'line_items', 'history']) {
    await db(table).where('business_id', business.id).update('updated_at', timestamp);
  }
  await db('families').where('business_id', business.id).update('changed_at', timestamp);
}
