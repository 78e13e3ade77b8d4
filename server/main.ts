import { parseArgs } from 'node:util';
import dotenv from 'dotenv';
import { handleOutageRejections } from './background/outageRejections';
import { readSettings } from './settings';
import { startServer } from './start';

dotenv.config({ quiet: true });

try {
  const { values } = parseArgs({ options: { 'after-restore': { type: 'boolean' } } });
  const server = await startServer(readSettings(process.env), {
    afterRestore: values['after-restore'],
  });
  handleOutageRejections(server.services.log);
  server.services.log.info(`Jobwren is listening at ${server.url}`);
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => server.stop());
  }
} catch (error) {
  console.error(`Jobwren could not start.\n${error instanceof Error ? error.message : error}`);
  process.exit(1);
}
