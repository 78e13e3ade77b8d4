import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { difference, mergeWith, range } from 'es-toolkit';
import { operations } from '@jobwren/domain/operations/catalogue';

// Round n uses the seed SEED + n, so `SEED=2031 OPERATIONS=1 WORKERS=1 npm run soak` replays one.
const FIRST_SEED = Number(process.env.SEED ?? 2027);
const MIN_OPERATION_COUNT = Number(process.env.OPERATIONS ?? 100_000);
/** Each worker has its own two servers and database, and can hold 35 connections to PostgreSQL. */
const WORKER_COUNT = Number(process.env.WORKERS ?? Math.min(2, availableParallelism()));
const MAX_FAILED_ROUNDS = 5;

const totals = { operations: 0 };
const failedSeeds = [];
let unappliedRoutes = operations.map(({ route }) => route);
let nextSeed = FIRST_SEED;

async function runWorker() {
  const worker = fork(new URL('soakWorker.ts', import.meta.url));
  await once(worker, 'message');
  while (totals.operations < MIN_OPERATION_COUNT && failedSeeds.length < MAX_FAILED_ROUNDS) {
    const seed = nextSeed++;
    worker.send({ seed });
    const [{ summary }] = await once(worker, 'message');
    if (summary) {
      mergeWith(totals, summary.counts, (total, count) => (total ?? 0) + count);
      unappliedRoutes = difference(unappliedRoutes, summary.coverage);
      console.log(
        `Seed ${seed} passed: ${totals.operations} operations in ${Math.round(process.uptime())} s`,
      );
    } else {
      failedSeeds.push(seed);
    }
  }
  worker.send({});
}

await Promise.all(range(WORKER_COUNT).map(runWorker));
console.log({ rounds: nextSeed - FIRST_SEED, ...totals, unappliedRoutes, failedSeeds });
process.exitCode = failedSeeds.length > 0 ? 1 : 0;
