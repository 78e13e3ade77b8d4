import { countBy, difference } from 'es-toolkit';
import { operations } from '@jobwren/domain/operations/catalogue';
import { startCluster } from './cluster';
import { runPhase, startRound, stopRound } from './round';

// Round n uses the seed SEED + n, so `SEED=2031 OPERATIONS=1 npm run soak` replays one round.
const FIRST_SEED = Number(process.env.SEED ?? 2027);
const MIN_OPERATION_COUNT = Number(process.env.OPERATIONS ?? 100_000);
const PHASES_PER_ROUND = 2;
const STEPS_PER_PHASE = 2000;

async function runRound(cluster, seed) {
  const round = await startRound(cluster, seed);
  try {
    let snapshot;
    for (let phaseIndex = 0; phaseIndex < PHASES_PER_ROUND; phaseIndex++) {
      snapshot = await runPhase(round, STEPS_PER_PHASE);
    }
    return { journal: round.journal, snapshot };
  } finally {
    stopRound(round);
  }
}

const cluster = await startCluster();
const totals = {
  rounds: 0,
  operations: 0,
  applied: 0,
  files: 0,
  numberedInvoices: 0,
  sentMails: 0,
};
const faultNames = [];
let unappliedRoutes = operations.map(({ route }) => route);

try {
  while (totals.operations < MIN_OPERATION_COUNT) {
    const seed = FIRST_SEED + totals.rounds;
    const { journal, snapshot } = await runRound(cluster, seed);
    totals.rounds += 1;
    totals.operations += journal.writes.size;
    totals.applied += snapshot.appliedWrites.filter(({ id }) => journal.writes.has(id)).length;
    totals.files += journal.fileContents.size;
    totals.numberedInvoices += snapshot.invoices.filter(invoice => invoice.number).length;
    totals.sentMails += cluster.mailbox.received.length;
    faultNames.push(...journal.faults);
    unappliedRoutes = difference(
      unappliedRoutes,
      snapshot.appliedWrites.map(({ route }) => route),
    );
    console.log(
      `Seed ${seed} passed: ${totals.operations} operations in ${Math.round(process.uptime())} s`,
    );
  }
} finally {
  await cluster.stop();
}
console.log({ ...totals, faults: countBy(faultNames, name => name), unappliedRoutes });
