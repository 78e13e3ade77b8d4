import fc from 'fast-check';
import { expect, test } from 'vitest';
import { IndexedRows } from '@jobwren/domain/records/indexedRows';
import { matcher } from '@jobwren/domain/records/source';

const key = fc.constantFrom(null, 'a', 'b', 'c', 'd', 'e', 'f');
const id = fc.constantFrom('1', '2', '3', '4');
const step = fc.record({
  id,
  fields: fc.option(fc.record({ jobId: key, assigneeIds: fc.array(key, { maxLength: 3 }) })),
  where: fc.record({ jobId: key, assigneeIds: key }, { requiredKeys: [] }),
});

test('an indexed lookup finds the same rows as a scan, after any edits', () => {
  fc.assert(
    fc.property(fc.array(step, { minLength: 30, maxLength: 60 }), steps => {
      const indexed = new IndexedRows();
      for (const { id: rowId, fields, where } of steps) {
        indexed.set(rowId, fields && { id: rowId, ...fields });
        const expected = indexed.list().filter(matcher(where));
        expect(new Set(indexed.list(where))).toEqual(new Set(expected));
      }
    }),
  );
});
