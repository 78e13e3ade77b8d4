import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { memoize } from 'es-toolkit';
import { limitRequestRate } from './auth/requestLimit';
import { createSessions } from './auth/sessions';
import { startBackgroundJobs } from './background/runner';
import { connect } from './db/connect';
import { loadJsonColumns } from './db/jsonColumns';
import { migrate } from './db/migrate';
import { createApp } from './http/app';
import { createLogger } from './logger';
import { failQueuedMail } from './mail/failQueuedMail';
import { createPostbox } from './mail/postbox';
import { PdfPrinter } from './pdf/printer';
import { allRoutes } from './routes';
import { backfillSearchTexts } from './search/backfill';
import type { Services } from './services';
import type { Settings } from './settings';
import { News } from './sync/news';
import { SqlLedger } from './sync/sqlLedger';

export async function startServer(settings: Settings, { afterRestore = false } = {}) {
  const log = createLogger(settings.LOG_LEVEL);
  const db = connect(settings.DATABASE_URL, log);
  await migrate(db);
  await loadJsonColumns(db);
  await backfillSearchTexts(db);
  const news = new News(settings.DATABASE_URL, log);
  await news.listen();

  const services: Services = {
    settings,
    log,
    db,
    ledger: new SqlLedger(db, news, log),
    sessions: await createSessions(db, settings.JWT_SECRET),
    postbox: createPostbox(settings),
    printer: new PdfPrinter(settings.CHROMIUM_PATH),
  };
  if (afterRestore) {
    await failQueuedMail(services);
  }
  const background = await startBackgroundJobs(services);
  // graphile-worker rejects a second call of `stop`.
  const stopBackgroundJobs = memoize(() => background.stop());
  const authenticate = limitRequestRate(
    services.sessions.authenticate,
    settings.REQUESTS_PER_MINUTE,
  );
  const app = createApp(allRoutes(services), authenticate, log);
  app.set('trust proxy', settings.TRUSTED_PROXIES);
  const http = app.listen(settings.PORT, settings.HOST);
  // Node's default of 5 minutes would cut off a large upload on a weak signal.
  http.requestTimeout = 60 * 60_000;
  await once(http, 'listening');

  async function stop() {
    const closed = once(http.close(), 'close');
    // Phones that wait for news are answered now, and their connections then fall idle.
    await news.close();
    const sweep = setInterval(() => http.closeIdleConnections(), 20);
    await Promise.all([closed, stopBackgroundJobs()]);
    clearInterval(sweep);
    await Promise.all([services.printer.close(), db.destroy()]);
  }

  return {
    url: `http://${settings.HOST}:${(http.address() as AddressInfo).port}`,
    app,
    services,
    stopBackgroundJobs,
    stop,
  };
}
