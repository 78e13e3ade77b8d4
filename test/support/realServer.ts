import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { dropDatabase, ensureDatabase } from '../../dev/postgres';
import { readSettings } from '../../server/settings';
import { startServer } from '../../server/start';
import { codeIn, startMailbox } from './mailbox';

/** Creates a throwaway database, mailbox and files directory, and the settings that name them. */
export async function createServerResources() {
  const database = `jobwren_test_${randomBytes(6).toString('hex')}`;
  const mailbox = await startMailbox();
  const environment = {
    DATABASE_URL: await ensureDatabase(database),
    PORT: '0',
    JWT_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'mail@jobwren.example',
    FILES_DIR: await mkdtemp(join(tmpdir(), 'jobwren-')),
    CHROMIUM_PATH: process.env.CHROMIUM_PATH,
    SIGNUP: 'open',
    LOG_LEVEL: 'error',
  };
  return {
    environment,
    mailbox,
    codeFor: async email => codeIn(await mailbox.waitFor(email)),
    async runSql(sql, values) {
      const client = new pg.Client(environment.DATABASE_URL);
      await client.connect();
      return (await client.query(sql, values).finally(() => client.end())).rows;
    },
    release: () =>
      Promise.all([
        mailbox.stop(),
        dropDatabase(database),
        rm(environment.FILES_DIR, { recursive: true }),
      ]),
  };
}

/** The production server, on a throwaway database and a mailbox of its own. */
export async function startRealServer(overrides = {}) {
  const resources = await createServerResources();
  const settings = readSettings({ ...resources.environment, ...overrides });
  let running = await startServer(settings);

  const server = {
    ...running,
    ...resources,
    /** Stops the server, does something while it is down, and starts it at the same address. */
    async restart(meanwhile = () => {}, startOptions = {}) {
      await running.stop();
      await meanwhile();
      running = await startServer(
        { ...settings, PORT: Number(new URL(server.url).port) },
        startOptions,
      );
      Object.assign(server, { app: running.app, services: running.services });
    },
    async stop() {
      await running.stop();
      await resources.release();
    },
  };
  return server;
}
