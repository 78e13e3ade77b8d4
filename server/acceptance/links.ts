import { hash, randomBytes } from 'node:crypto';
import type { Knex } from 'knex';
import { loadQuoteFingerprint, pickClientFields } from '@jobwren/domain/acceptance/fingerprint';
import type { Paper } from '@jobwren/domain/documents/paper';
import { loadQuoteDocument } from '@jobwren/domain/quotes/document';
import type { Source } from '@jobwren/domain/records/source';
import { addDays } from '@jobwren/domain/time/zone';
import type { Services } from '../services';

const TOKEN_BYTES = 24;
/** Counted from the quote's expiry date, or from today if it has none. */
const LINK_LIFETIME_DAYS = 60;

/** One emailed link, with a snapshot of the quote as that email showed it. */
export interface QuoteLink {
  businessId: string;
  quoteId: string;
  fingerprint: string;
  paper: Paper;
  fileIds: string[];
}

export const hashToken = (token: string) => hash('sha256', token);

/** Loads a quote's document with its fingerprint. `records` must be one consistent read. */
export async function loadOffer(records: Source, quoteId: string) {
  const document = await loadQuoteDocument(records, quoteId);
  return { ...document, fingerprint: await loadQuoteFingerprint(records, document.quote) };
}

export type Offer = Awaited<ReturnType<typeof loadOffer>>;

/** Stores a new link and returns its URL, or null if the server's public address is unknown. */
export async function createQuoteLink(
  { db, settings }: Services,
  { quote, paper, files, fingerprint }: Offer,
): Promise<string | null> {
  const baseUrl = settings.PUBLIC_URL ?? quote.serverUrl;
  if (!baseUrl) {
    return null;
  }
  // Hexadecimal, because mail clients drop a trailing "-" or "_" from a plain-text link.
  const token = randomBytes(TOKEN_BYTES).toString('hex');
  await db('quote_links').insert({
    token_hash: hashToken(token),
    business_id: quote.businessId,
    quote_id: quote.id,
    fingerprint,
    paper: { ...paper, logo: null, lines: paper.lines.map(pickClientFields) },
    file_ids: files.map(file => file.id),
    expires_at: addDays(quote.expiryDate ?? new Date().toISOString(), LINK_LIFETIME_DAYS),
  });
  return `${baseUrl.replace(/\/$/, '')}/q/${token}`;
}

export const findQuoteLink = (db: Knex, token: string): Promise<QuoteLink | undefined> =>
  db('quote_links')
    .where('token_hash', hashToken(token))
    .where('expires_at', '>', db.fn.now())
    .first(
      'business_id as businessId',
      'quote_id as quoteId',
      'fingerprint',
      'paper',
      'file_ids as fileIds',
    );
