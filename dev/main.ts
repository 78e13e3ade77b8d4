// `npm run dev`: the API, a mail catcher and the app in the browser, all on loopback.
import { MailDev } from 'maildev';
import { readSettings } from '../server/settings';
import { startServer } from '../server/start';
import { DEMO_PASSWORD, demoStaff } from './demo/firm';
import { seedDemo } from './demo/seed';
import { ensureDatabase } from './postgres';
import { buildPreview, startPreview } from './preview';

const LOOPBACK = '127.0.0.1';

async function startMailCatcher(web: number, smtp: number) {
  const catcher = new MailDev({
    smtp,
    web,
    ip: LOOPBACK,
    webIp: LOOPBACK,
    silent: true,
    mailDirectory: '.data/mail',
  });
  await catcher.start();
  return catcher;
}

async function main() {
  const port = Number(process.env.PORT || 4000);
  const ports = { app: port + 1, mailPage: port + 2, smtp: port + 3 };
  const settings = readSettings({
    DATABASE_URL: await ensureDatabase('jobwren_dev'),
    HOST: LOOPBACK,
    PORT: String(port),
    PUBLIC_URL: `http://${LOOPBACK}:${port}`,
    JWT_SECRET: 'a secret for development, and for nothing else',
    SMTP_URL: `smtp://${LOOPBACK}:${ports.smtp}?ignoreTLS=true`,
    MAIL_FROM: 'mail@jobwren.example',
    FILES_DIR: '.data/dev-files',
    CHROMIUM_PATH: process.env.CHROMIUM_PATH,
    SIGNUP: 'open',
    LOG_LEVEL: 'warn',
  });
  const catcher = await startMailCatcher(ports.mailPage, ports.smtp);
  const server = await startServer(settings);
  await Promise.all([seedDemo(server), buildPreview(true)]);
  const preview = await startPreview(server, ports.app);

  const logins = Object.values(demoStaff).map(({ role, email }) => `  ${role.padEnd(7)}${email}`);
  console.log(`Jobwren is running.

  App    ${preview.url}
  Mail   http://${LOOPBACK}:${ports.mailPage}
  API    ${server.url}

Test logins of a made-up firm, all with the password ${DEMO_PASSWORD}

${logins.join('\n')}
`);

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, async () => {
      preview.stop();
      await Promise.allSettled([server.stop(), catcher.stop()]);
      process.exit(0);
    });
  }
}

main().catch(error => {
  console.error(error.message);
  process.exit(1);
});
