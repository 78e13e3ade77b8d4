import { expect, test } from 'vitest';
import { collections, kinds } from '@jobwren/domain/records/collections';
import { caller } from '../../dev/caller';
import { seedDemo } from '../../dev/demo/seed';
import { sqlName } from '../../server/db/tables';
import { setUpServerFixture } from '../support/serverFixture';

const server = setUpServerFixture();

test('the API describes itself from its schemas', async () => {
  const { paths } = await caller(server.url).get('/openapi.json');
  expect(paths['/leads'].post.requestBody.content['application/json'].schema).toMatchObject({
    required: ['title'],
    properties: { title: { type: 'string', maxLength: 200 } },
  });
});

test.each(kinds)('the migrations give %s a column for each field', async kind => {
  const fields = [...Object.keys(collections[kind].shape), 'stamps', 'rootId', 'isOpen'];
  expect(Object.keys(await server.services.db(sqlName(kind)).columnInfo()).sort()).toEqual(
    fields.map(field => sqlName(field)).sort(),
  );
});

test('the demo business is seeded once', async () => {
  await seedDemo(server);
  await seedDemo(server);
  expect(await server.services.db('business').pluck('name')).toEqual([
    'Brightspark Electrical (demo)',
  ]);
});
