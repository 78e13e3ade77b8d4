import which from 'which';
import { z } from 'zod';

const needed = (what: string) => z.string(`must be set to ${what}`);

const schema = z.object({
  DATABASE_URL: needed("PostgreSQL's address"),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  PUBLIC_URL: z.url().optional(),
  JWT_SECRET: needed('a random secret').min(32, 'must have at least 32 characters'),
  SMTP_URL: needed("the mail server's address").regex(
    /^smtps?:\/\//,
    'must begin with smtp:// or smtps://',
  ),
  MAIL_FROM: needed('the address that mail is sent from').includes('@', 'must be an email address'),
  FILES_DIR: z.string().default('.data/files'),
  CHROMIUM_PATH: z.preprocess(
    path => path ?? findChromium(),
    needed("Chromium's path, since none is on PATH"),
  ),
  SIGNUP: z.enum(['once', 'open']).default('once'),
  TRUSTED_PROXIES: z.string().default('loopback'),
  REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(6000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
});

export type Settings = z.output<typeof schema>;

export function findChromium(): string | undefined {
  const names = ['chromium', 'chromium-browser', 'google-chrome'];
  return names.map(name => which.sync(name, { nothrow: true }) ?? undefined).find(Boolean);
}

/** Checks the settings, and names every one that is missing or wrong. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(given);
  if (!result.success) {
    throw new Error(
      result.error.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`).join('\n'),
    );
  }
  return result.data;
}
