import { on } from 'node:events';
import { countBy } from 'es-toolkit';
import { startCluster } from './cluster';
import { runPhase, startRound, stopRound } from './round';

const STEPS_PER_PHASE = 2000;
/** In the second phase of a round, each phone queues longer between syncs. */
const LONG_OFFLINE_FACTOR = 4;

function summarizeRound({ journal, cluster }, snapshot) {
  const counts = {
    operations: journal.writes.size,
    applied: snapshot.appliedWrites.filter(({ id }) => journal.writes.has(id)).length,
    files: journal.fileContents.size,
    numberedInvoices: snapshot.invoices.filter(invoice => invoice.number).length,
    onlineAnswers: snapshot.quotes.filter(quote => quote.onlineAnswer).length,
    followUps: snapshot.mails.filter(mail => mail.kind.endsWith('FollowUp')).length,
    sentMails: cluster.mailbox.received.length,
    ...countBy(journal.faults, name => name),
  };
  return { counts, coverage: [...journal.coverage] };
}

async function runRound(cluster, seed) {
  const round = await startRound(cluster, seed);
  try {
    await runPhase(round, STEPS_PER_PHASE);
    return summarizeRound(round, await runPhase(round, STEPS_PER_PHASE, LONG_OFFLINE_FACTOR));
  } finally {
    stopRound(round);
  }
}

// Runs a round for each seed that the parent process sends, until it sends none.
const messages = on(process, 'message');
const cluster = await startCluster();
process.once('SIGINT', () => cluster.stop().finally(() => process.exit(1)));
process.send('ready');
for await (const [{ seed }] of messages) {
  if (seed === undefined) {
    break;
  }
  process.send({ summary: await runRound(cluster, seed).catch(console.error) });
}
await cluster.stop();
process.disconnect();
