import fc from 'fast-check';
import { sortBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { withDefaults } from '@jobwren/domain/records/collections';
import { decodeRows, encodeRows } from '../../src/services/rowTable';

const copyThroughJson = value => JSON.parse(JSON.stringify(value));
const storeAndLoad = rows =>
  copyThroughJson(encodeRows(rows)).flatMap(table => decodeRows('clients', table));

test('stored rows load with the same fields and values', () => {
  const value = fc.oneof(fc.constantFrom(null, '', '0', 0, false), fc.jsonValue());
  const row = fc.record({ id: fc.uuid(), name: value, lat: value }, { requiredKeys: ['id'] });
  fc.assert(
    fc.property(fc.uniqueArray(row, { selector: ({ id }) => id }), generatedRows => {
      const rows = copyThroughJson(generatedRows.map(fields => withDefaults('clients', fields)));
      expect(sortBy(storeAndLoad(rows), ['id'])).toStrictEqual(sortBy(rows, ['id']));
    }),
  );
});

test('a field that was added after the rows were stored takes its default', () => {
  expect(storeAndLoad([{ id: 'a', name: 'Casey' }])).toMatchObject([{ name: 'Casey', phone: '' }]);
});
