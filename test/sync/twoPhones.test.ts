import { sortBy, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { jobWrites } from '@jobwren/domain/jobs/jobs';
import { lineWrites } from '@jobwren/domain/lines/operations';
import { withDefaults } from '@jobwren/domain/records/collections';
import { workRecordWrites } from '@jobwren/domain/time/workRecords';
import { Unreachable } from '../../src/api/api';
import { NotStored } from '../../src/services/replica';
import { hire, onMonday, openJob, signUp } from '../support/firm';
import { Killed, openPhone } from '../support/phone';
import { setUpServerFixture } from '../support/serverFixture';

const server = setUpServerFixture();

const step = fc.record({
  on: fc.nat(1),
  act: fc.constantFrom(
    'addMaterial',
    'recordWork',
    'rename',
    'push',
    'push',
    'pull',
    'pull',
    'reopen',
  ),
  loses: fc.constantFrom(undefined, undefined, 'reply', 'request'),
  writesBeforeKill: fc.constantFrom(
    0,
    1,
    2,
    3,
    5,
    Infinity,
    Infinity,
    Infinity,
    Infinity,
    Infinity,
  ),
});

const byId = changes =>
  sortBy(changes, ['kind', 'id']).map(({ kind, row }) => withDefaults(kind, row));

test('two phones with lost replies and kills end up agreeing, with each write applied once', async () => {
  const run = async steps => {
    const admin = await signUp(server);
    const people = [admin, await hire(server, admin, 'office')];
    const { job, task } = await openJob(admin);
    const phones = [await openPhone(server, people[0]), await openPhone(server, people[1])];
    const saved = { addMaterial: [], recordWork: [], rename: [] };

    for (const [index, { on, act, loses, writesBeforeKill }] of steps.entries()) {
      const [phone, label] = [phones[on], `step ${index}`];
      let writes = 0;
      Object.assign(phone, {
        loses: () => loses,
        survivesWrite: () => writes++ < writesBeforeKill,
      });
      const acts = {
        addMaterial: () =>
          phone.perform(lineWrites.create, {
            parentType: 'job',
            parentId: job.id,
            description: label,
            cost: '1',
          }),
        recordWork: () =>
          phone.perform(workRecordWrites.create, {
            taskId: task.id,
            start: onMonday('08:00'),
            end: onMonday('09:00'),
            notes: label,
          }),
        rename: () => phone.perform(jobWrites.update, { id: job.id, title: label }),
        push: () => phone.exchange.push(),
        pull: () => phone.exchange.pull(),
        reopen: () => Promise.reject(new Killed()),
      };
      const failure = await acts[act]().then(
        () => saved[act]?.push(label),
        error => error,
      );
      Object.assign(phone, { loses: () => undefined, survivesWrite: () => true });
      if (failure instanceof Killed || failure instanceof NotStored) {
        await phone.reopen();
      } else if (failure instanceof Error && !(failure instanceof Unreachable)) {
        throw failure;
      }
    }

    await expect.poll(() => admin.list('/mails?status=queued')).toEqual([]);
    for (const phone of [...phones, ...phones]) {
      await phone.sync();
    }
    for (const [index, phone] of phones.entries()) {
      const onServer = byId((await people[index].get('/changes')).changes);
      expect(phone.outbox.entries).toEqual([]);
      expect(byId(phone.view.all())).toEqual(onServer);
      expect(byId((await phone.reopen()).view.all())).toEqual(onServer);
    }
    const [lines, work] = [
      await admin.list('/line-items?limit=500'),
      await admin.list('/work-records?limit=500'),
    ];
    expect(lines.map(line => line.description).sort()).toEqual(saved.addMaterial.sort());
    expect(work.map(record => record.notes).sort()).toEqual(saved.recordWork.sort());
    expect(await admin.get(`/jobs/${job.id}`)).toMatchObject({
      hoursUsed: String(work.length),
      costUsed: (lines.length + sumBy(work, record => Number(record.costRate))).toFixed(2),
    });
  };
  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 120, maxLength: 160 }), run), {
    numRuns: 6,
    endOnFailure: true,
  });
});
