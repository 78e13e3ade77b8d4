import { afterAll, beforeAll } from 'vitest';
import { startRealServer } from './realServer';

/** One server for the tests of a file or a group. Each test signs up a business of its own. */
export function setUpServerFixture(start = startRealServer) {
  const server = {};
  beforeAll(async () => {
    Object.setPrototypeOf(server, await start());
  });
  afterAll(() => server.stop());
  return server;
}
