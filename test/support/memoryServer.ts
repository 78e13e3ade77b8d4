import { once } from 'node:events';
import { createApp } from '../../server/http/app';
import { recordRoutes } from '../../server/records/routes';
import { syncRoutes } from '../../server/sync/routes';
import { fixedTokenAuth } from './fixedTokenAuth';
import { MemoryLedger } from './memoryLedger';

/** The same record and sync routes, with no database, mail or PDFs behind them. */
export async function startMemoryServer() {
  const ledger = new MemoryLedger();
  const { routes, authenticate } = fixedTokenAuth(ledger);
  const http = createApp(
    [...routes, ...syncRoutes(ledger), ...recordRoutes(ledger)],
    authenticate,
    console,
  ).listen(0, '127.0.0.1');
  await once(http, 'listening');
  return {
    url: `http://127.0.0.1:${http.address().port}`,
    codeFor: async () => 'ANY',
    stop: async () => http.close().closeAllConnections(),
  };
}
