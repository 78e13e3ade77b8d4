import { sortBy } from 'es-toolkit';
import { afterAll, beforeAll } from 'vitest';
import { kinds } from '@jobwren/domain/records/collections';
import { startRealServer } from '../../support/realServer';
import { createBusinessFixture, createStaff } from './businessFixture';
import { takeSnapshot } from './snapshot';

/** Adds `rowsByKind`, read from the database, and the sync `cursor` of the finished fixture. */
async function addStoredState(server, fixture) {
  const records = server.services.ledger.recordsOf(fixture.admin.user);
  const rowsByKind = {};
  for (const kind of kinds) {
    rowsByKind[kind] = sortBy(await records.list(kind), ['createdAt']);
  }
  const { cursor } = await fixture.admin.get('/changes');
  return { ...fixture, rowsByKind, cursor };
}

/** One server for a test file, with the businesses `fixture` and `otherFixture`, and a `snapshot`. */
export function setUpEnvironment() {
  const environment = {};
  beforeAll(async () => {
    const server = await startRealServer({
      REQUESTS_PER_MINUTE: '1000000',
      PUBLIC_URL: 'http://127.0.0.1',
    });
    const markers = ['Kestrel', 'Osprey'];
    const staff = await Promise.all(markers.map(marker => createStaff(server, marker)));
    // From here on, only a request changes the database.
    await server.stopBackgroundJobs();
    const [fixture, otherFixture] = await Promise.all(
      markers.map(async (marker, index) =>
        addStoredState(server, await createBusinessFixture(server, marker, staff[index])),
      ),
    );
    const snapshot = await takeSnapshot(server);
    Object.assign(environment, { server, fixture, otherFixture, snapshot });
  }, 120_000);
  afterAll(() => Promise.all([environment.snapshot.remove(), environment.server.stop()]));
  return environment;
}
