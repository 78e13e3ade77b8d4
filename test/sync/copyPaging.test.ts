import { expect, test } from 'vitest';
import { PAGE_ROWS } from '../../server/sync/workingSet';
import { hire, signUp } from '../support/firm';
import { openPhone } from '../support/phone';
import { setUpServerFixture } from '../support/serverFixture';

const server = setUpServerFixture();

test('a fresh copy holds all of a user’s rows when other users’ rows fill a page', async () => {
  const admin = await signUp(server);
  const worker = await hire(server, admin);
  await server.services.ledger.write(admin.user, ctx => {
    for (const userId of [...Array(PAGE_ROWS).fill(admin.id), ...Array(500).fill(worker.id)]) {
      ctx.insert('notices', { userId, parentKind: 'users', parentId: userId, title: 'Welcome' });
    }
  });
  const phone = await openPhone(server, worker);
  expect(phone.view.list('notices')).toHaveLength(500);
});
