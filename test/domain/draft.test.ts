import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Draft } from '@jobwren/domain/records/draft';

const EMPTY_SOURCE = { get: () => undefined, list: () => [] };

const changeArbitrary = fc.record({
  id: fc.constantFrom('a', 'b', 'c'),
  /** Null removes the task. */
  jobId: fc.constantFrom('job1', 'job2', null),
});

test('a draft lists its current rows after any sequence of puts and removals', async () => {
  const property = fc.asyncProperty(fc.array(changeArbitrary), async changes => {
    const draft = new Draft(EMPTY_SOURCE);
    const jobIdsByTask = new Map();
    for (const { id, jobId } of changes) {
      draft.apply([{ kind: 'tasks', id, row: jobId && { id, jobId } }]);
      jobIdsByTask.set(id, jobId);
      const expectedIds = [...jobIdsByTask.keys()].filter(key => jobIdsByTask.get(key) === 'job1');
      const listed = await draft.list('tasks', { jobId: 'job1' });
      expect(listed.map(task => task.id).sort()).toEqual(expectedIds.sort());
    }
  });
  await fc.assert(property);
});
