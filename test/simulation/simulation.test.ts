import { difference } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';
import { operations } from '@jobwren/domain/operations/catalogue';
import { startCluster } from './cluster';
import { generators } from './generators';
import { runPhase, startRound, stopRound } from './round';
import { FAULT_NAMES } from './steps';

const SEED = Number(process.env.SEED ?? 2027);
const STEPS_PER_PHASE = 600;
const MAX_PHASES = 30;
const TIMEOUT_MS = 15 * 60_000;

const routes = operations.map(({ route }) => route);

test('every operation in the catalogue has a generator', () => {
  expect(difference(routes, Object.keys(generators))).toEqual([]);
});

test(
  'the invariants hold under every operation and every fault',
  { timeout: TIMEOUT_MS },
  async () => {
    const cluster = await startCluster();
    onTestFinished(() => cluster.stop());
    const round = await startRound(cluster, SEED);
    onTestFinished(() => stopRound(round));

    const listUncovered = () =>
      difference([...routes, ...FAULT_NAMES], [...round.journal.coverage]);

    // Each phase checks every invariant, and favours what the earlier ones did not cover.
    for (let phaseCount = 0; phaseCount < MAX_PHASES && listUncovered().length > 0; phaseCount++) {
      await runPhase(round, STEPS_PER_PHASE);
    }

    expect(listUncovered()).toEqual([]);
  },
);
