import { mkdir, writeFile } from 'node:fs/promises';
import { Random } from '../../bench/data/random';
import { createPhoto } from '../support/files';
import { hire, signUp } from '../support/firm';
import { openPhone } from '../support/phone';
import { Gateway } from './gateway';
import { REJECTED_ADDRESS } from './generators/inputSource';
import { findViolations } from './invariants';
import { Journal } from './journal';
import { FOLLOW_UP_DAYS } from './onlineActions';
import { recover } from './recovery';
import { runStep } from './steps';

const STEPS_PER_FOCUS = 200;
const MAX_REPORTED_VIOLATIONS = 10;
const TRACE_DIRECTORY = '.data/simulation';

async function uploadLogo(admin) {
  const form = new FormData();
  form.append(
    'file',
    new Blob([(await createPhoto({ width: 60, height: 20 })).buffer]),
    'logo.jpg',
  );
  await admin.post('/logos', form);
}

async function openSimulatedPhone(cluster, journal, person) {
  const gateway = await new Gateway(cluster).start();
  gateway.on('syncReply', outcomes => journal.recordOutcomes(outcomes));
  gateway.on('serverError', request => journal.serverErrors.push(request));
  return Object.assign(await openPhone(gateway, person), { gateway, name: person.user.role });
}

/** A round is one new business with an admin, an office and a field phone, driven by one seed. */
export async function startRound(cluster, seed) {
  const server = { url: cluster.servers[0].url, codeFor: cluster.codeFor };
  cluster.mailbox.setAvailable(true);
  cluster.mailbox.refused.add(REJECTED_ADDRESS);
  cluster.mailbox.received.length = 0;

  const admin = await signUp(server);
  const people = [admin, await hire(server, admin, 'office'), await hire(server, admin, 'field')];
  await uploadLogo(admin);
  await admin.patch('/business', {
    quoteFollowUpDays: [FOLLOW_UP_DAYS],
    invoiceFollowUpDays: [FOLLOW_UP_DAYS],
  });
  const journal = new Journal();
  return {
    cluster,
    seed,
    journal,
    random: new Random(seed),
    businessId: admin.business.id,
    phones: await Promise.all(people.map(person => openSimulatedPhone(cluster, journal, person))),
    stepSeeds: new Set(),
    delayedRequests: [],
  };
}

export function stopRound({ phones }) {
  phones.forEach(phone => phone.gateway.stop());
}

async function writeTrace({ seed, journal, cluster }) {
  const path = `${TRACE_DIRECTORY}/seed-${seed}.log`;
  const events = journal.trace.map(event => JSON.stringify(event));
  await mkdir(TRACE_DIRECTORY, { recursive: true });
  await writeFile(
    path,
    [...events, ...cluster.servers.map(server => server.getOutput())].join('\n'),
  );
  return path;
}

/**
 * Runs `stepCount` steps with faults, recovers, and checks every invariant. Returns the
 * database snapshot, or throws an error that names the seed and the trace file. `offlineFactor`
 * multiplies the number of operations between syncs.
 */
export async function runPhase(round, stepCount, offlineFactor = 1) {
  try {
    let focusId;
    for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
      if (stepIndex % STEPS_PER_FOCUS === 0) {
        focusId = round.random.nextId();
      }
      await runStep({ ...round, focusId, offlineFactor });
    }
    const endState = await recover(round);
    const violations = findViolations(endState);
    if (violations.length > 0) {
      throw new Error(violations.slice(0, MAX_REPORTED_VIOLATIONS).join('\n'));
    }
    round.journal.updateCoverage();
    return endState.snapshot;
  } catch (cause) {
    const tracePath = await writeTrace(round);
    throw new Error(`The simulation failed with SEED=${round.seed}. Trace: ${tracePath}`, {
      cause,
    });
  }
}
