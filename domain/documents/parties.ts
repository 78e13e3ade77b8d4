import { pick } from 'es-toolkit';
import { z } from 'zod';

const party = z.object({
  name: z.string(),
  address: z.string(),
  email: z.string(),
  phone: z.string(),
});
const seller = party.extend({
  taxLabel: z.string(),
  taxNumber: z.string(),
  bankDetails: z.string(),
  currency: z.string(),
  locale: z.string(),
  timeZone: z.string(),
});

/** Both parties' details. A document keeps them as they were when it was issued. */
export const parties = z.object({ from: seller, to: party });
export type Parties = z.output<typeof parties>;

export const partiesOf = (business: Parties['from'], recipient: Parties['to']): Parties => ({
  from: pick(business, seller.keyof().options),
  to: pick(recipient, party.keyof().options),
});
