import { setTimeout as sleep } from 'node:timers/promises';
import { retry } from 'es-toolkit';
import { fetchChanges } from '../../src/api/sync';
import { readSnapshot } from './snapshot';

const RECOVERY_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 50;
const ALWAYS_ONLINE = { watch: () => () => {} };

async function waitUntil(description, isDone) {
  const deadline = Date.now() + RECOVERY_TIMEOUT_MS;
  while (!(await isDone())) {
    if (Date.now() > deadline) {
      throw new Error(`Timed out after ${RECOVERY_TIMEOUT_MS} ms waiting until ${description}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Whether the upload is refused, or waits for a parent record whose own write was refused. */
const needsAttention = ({ outbox }, { file, problem, isDeleted }) =>
  !isDeleted &&
  (!!problem ||
    outbox.refused.some(({ makes }) => makes.includes(file.jobId ?? file.leadId ?? file.quoteId)));

const isDrained = phone =>
  phone.outbox.queued.length === 0 &&
  phone.uploadQueue.entries.every(upload => needsAttention(phone, upload));

/** Runs the app's own background loops until the phone has nothing left to send. */
async function drainQueues(phone, journal) {
  const unsubscribe = phone.outbox.changed.subscribe(() => journal.recordWrites(phone));
  phone.syncer.start(ALWAYS_ONLINE);
  phone.fileTransfers.start(ALWAYS_ONLINE, phone.syncer);
  try {
    await waitUntil(`the ${phone.name} phone's queues are empty`, () => isDrained(phone));
  } finally {
    await Promise.all([phone.syncer.stop(), phone.fileTransfers.stop()]);
    unsubscribe();
  }
}

function waitForBackgroundJobs({ cluster, journal }) {
  return waitUntil('no background job is due', async () => {
    const interruptedIds = await cluster.skipJobDelays();
    interruptedIds.forEach(id => journal.interruptedJobIds.add(id));
    const dueJob = await cluster
      .db('graphile_worker.jobs')
      .whereRaw('(run_at <= now() or attempts > 0)')
      // A running job that is replaced loses its key and its attempts. A kill leaves that row behind.
      .whereRaw('not (key is null and attempts >= max_attempts and locked_at is null)')
      .first('id');
    return !dueJob;
  });
}

async function fetchWorkingSet({ api }) {
  const pages = [await fetchChanges(api, { wait: 0 })];
  while (pages.at(-1).more) {
    pages.push(await fetchChanges(api, { since: pages.at(-1).cursor, wait: 0 }));
  }
  return pages.flatMap(page => page.changes);
}

async function readPhoneState(phone) {
  await phone.sync();
  return { phone, shownRecords: phone.view.all(), serverRecords: await fetchWorkingSet(phone) };
}

/** Reads the database and each phone at one version. A periodic job can commit in between. */
async function readEndState({ cluster, businessId, phones }) {
  const snapshot = await readSnapshot(cluster.db, businessId);
  const phoneStates = await Promise.all(phones.map(readPhoneState));
  const { version } = await cluster.db('sync_heads').where('business_id', businessId).first();
  if (version !== snapshot.syncHeads[0].version) {
    throw new Error(`The business advanced to version ${version} while its state was read`);
  }
  return { snapshot, phoneStates };
}

/** Lets phones and servers finish their work without further faults, and returns the end state. */
export async function recover(round) {
  const { phones, journal, delayedRequests } = round;
  journal.addTrace('recovery');
  await Promise.all(phones.map(phone => drainQueues(phone, journal)));
  for (const deliverRequest of delayedRequests.splice(0)) {
    await deliverRequest();
  }
  await waitForBackgroundJobs(round);
  const { snapshot, phoneStates } = await retry(() => readEndState(round), {
    retries: 5,
    delay: 500,
  });
  for (const state of phoneStates) {
    state.storedRecords = (await state.phone.reopen()).view.all();
  }
  return { ...round, snapshot, phoneStates };
}
