import type { Services } from '../services';

export async function deleteExpiredCredentials({ db }: Services): Promise<void> {
  for (const table of ['sessions', 'sign_in_codes', 'quote_links']) {
    await db(table).where('expires_at', '<', db.fn.now()).delete();
  }
}
