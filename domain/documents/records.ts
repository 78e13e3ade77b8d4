import { z } from 'zod';
import { collection } from '../records/collection';

/**
 * The business's logo: at most one record, so that it syncs and prints offline. It is separate
 * from the business record, which syncs again whenever a document takes a number.
 */
export const logos = collection({
  path: '/logos',
  fixed: {},
  editable: {},
  managed: { dataUri: z.string() },
});
