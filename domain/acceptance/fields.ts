import { z } from 'zod';
import * as field from '../core/fields';
import { SERVER_URL_PATTERN } from '../core/serverUrl';

export const MAX_NAME_LENGTH = 200;
export const MAX_REASON_LENGTH = 1000;

/** The two forms of the client's page. */
export const answerInput = z.discriminatedUnion('status', [
  z.object({ status: z.literal('accepted'), name: field.requiredText(MAX_NAME_LENGTH) }),
  // A browser counts a line break as one character, but submits it as two.
  z.object({ status: z.literal('declined'), reason: field.text(2 * MAX_REASON_LENGTH) }),
]);
export type AnswerInput = z.output<typeof answerInput>;

/** The managed fields that online acceptance adds to a quote. */
export const acceptanceFields = {
  /** The server's address on the sender's phone. Links start with it, unless PUBLIC_URL is set. */
  serverUrl: field.optional(z.string().max(500).regex(SERVER_URL_PATTERN)),
  /** The result of `getQuoteFingerprint` when the quote was last emailed or handed over. */
  sentFingerprint: field.optional(field.id),
  /** The client's answer on the quote's page, with the total that the page showed. */
  onlineAnswer: field.optional(
    z.object({
      status: z.enum(['accepted', 'declined']),
      name: z.string(),
      reason: z.string(),
      total: field.signedMoney,
      at: field.instant,
    }),
  ),
};
