import { beforeEach, expect, test } from 'vitest';
import { locateTasks } from '@jobwren/domain/location/mapRecords';
import { hire, openJob, signUp } from '../support/firm';
import { getPointNorthOfSite, SITE } from '../support/location';
import { openPhone } from '../support/phone';
import { setUpServerFixture } from '../support/serverFixture';

const server = setUpServerFixture();
let admin, client, job, phone;

beforeEach(async () => {
  admin = await signUp(server);
  ({ client, job } = await openJob(admin, [], SITE));
  phone = await openPhone(server, await hire(server, admin));
});

async function syncTaskPins() {
  await phone.sync();
  return locateTasks(phone.view, { omitAtSites: true }).map(task => task.coordinates);
}

test.each([
  ['job', () => `/jobs/${job.id}`],
  ['client', () => `/clients/${client.id}`],
])(
  'on a field worker’s map, an unassigned task follows the pin of its %s',
  async (_name, getPath) => {
    const expected = getPointNorthOfSite(800);
    await admin.patch(getPath(), expected);
    expect(await syncTaskPins()).toEqual([expected]);
  },
);

test('an unassigned task leaves a field worker’s map while its job is on hold', async () => {
  await admin.post(`/jobs/${job.id}/hold`);
  expect(await syncTaskPins()).toEqual([]);
  await admin.post(`/jobs/${job.id}/reopen`);
  expect(await syncTaskPins()).toEqual([SITE]);
});
