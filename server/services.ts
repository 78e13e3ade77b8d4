import type { Knex } from 'knex';
import type { Logger } from 'pino';
import type { Sessions } from './auth/sessions';
import type { Postbox } from './mail/postbox';
import type { PdfPrinter } from './pdf/printer';
import type { Settings } from './settings';
import type { SqlLedger } from './sync/sqlLedger';

/** What routes and background jobs work with. `start.ts` hands them in. */
export interface Services {
  settings: Settings;
  log: Logger;
  db: Knex;
  ledger: SqlLedger;
  sessions: Sessions;
  postbox: Postbox;
  printer: PdfPrinter;
}
