import { once } from 'es-toolkit';
import { Random } from '../../bench/data/random';
import { actions, ignoreExpectedError } from './actions';
import { SERVER_COUNT } from './cluster';
import { faults } from './faults';
import { lastingFaults } from './lastingFaults';
import { onlineActions } from './onlineActions';
import { favourUncovered, pickWeighted } from './weights';

const ACTION_WEIGHTS = {
  performOperation: 1200,
  push: 7,
  pull: 8,
  pushAndPull: 16,
  syncAllPhones: 3,
  workDuringSlowReply: 4,
  upload: 8,
  addFile: 6,
  renameQueuedFile: 2,
  deleteQueuedFile: 1,
  retryRefusedWrite: 6,
  correctRefusedWrite: 4,
  discardRefusedWrite: 30,
  deliverDelayedRequest: 3,
  restartApp: 1,
  answerQuoteOnline: 3,
  sweepFollowUps: 1,
  wrongClock: 3,
  expiredToken: 2,
  mailServerDown: 2,
  reassignment: 2,
  roleChange: 3,
};

const STORAGE_FAULT_WEIGHTS = { none: 20, appKill: 1, fullStorage: 1 };

const TRANSFER_FAULT_WEIGHTS = {
  none: 30,
  lostRequest: 6,
  lostReply: 14,
  concurrentDuplicate: 8,
  lateDuplicate: 8,
  appKill: 10,
  fullStorage: 4,
  droppedDatabaseConnections: 2,
  serverKill: 0.3,
};

/** The faults that each action can meet. */
const FAULT_WEIGHTS = {
  performOperation: { ...STORAGE_FAULT_WEIGHTS, none: 300 },
  addFile: STORAGE_FAULT_WEIGHTS,
  retryRefusedWrite: STORAGE_FAULT_WEIGHTS,
  correctRefusedWrite: STORAGE_FAULT_WEIGHTS,
  push: TRANSFER_FAULT_WEIGHTS,
  pull: TRANSFER_FAULT_WEIGHTS,
  pushAndPull: TRANSFER_FAULT_WEIGHTS,
  syncAllPhones: TRANSFER_FAULT_WEIGHTS,
  upload: TRANSFER_FAULT_WEIGHTS,
  answerQuoteOnline: { none: 1, lostReply: 1, concurrentDuplicate: 2 },
};

export const FAULT_NAMES = [...Object.keys(faults), ...Object.keys(lastingFaults)];

const allActions = { ...actions, ...onlineActions, ...lastingFaults };

/** No two steps of a round share a seed, since they would then generate the same ids. */
function createStepRandom(round) {
  const seed = round.random.nextInteger(0, 2 ** 31 - 1);
  if (round.stepSeeds.has(seed)) {
    return createStepRandom(round);
  }
  round.stepSeeds.add(seed);
  const random = new Random(seed);
  // Discards the first outputs, which are correlated.
  random.nextId();
  return random;
}

/**
 * Runs one random action on one random phone, possibly under a fault. Each step has its own
 * generator, so a race that ends differently in a replay does not shift the steps after it.
 */
export async function runStep(round) {
  const { phones, journal } = round;
  const uncovered = FAULT_NAMES.filter(name => !journal.coverage.has(name));
  const random = createStepRandom(round);
  const actionWeights = {
    ...ACTION_WEIGHTS,
    performOperation: ACTION_WEIGHTS.performOperation * round.offlineFactor,
  };
  const actionName = pickWeighted(round.random, favourUncovered(actionWeights, uncovered));
  const faultWeights = FAULT_WEIGHTS[actionName] ?? { none: 1 };
  const faultName = pickWeighted(round.random, favourUncovered(faultWeights, uncovered));
  const phone = round.random.pickOne(phones);
  const step = { ...round, phone, random, recordFault: once(() => journal.recordFault(faultName)) };

  // The app takes its ids from `crypto.randomUUID`.
  crypto.randomUUID = () => random.nextId();
  for (const { gateway } of phones) {
    gateway.serverIndex = random.nextInteger(0, SERVER_COUNT - 1);
  }
  journal.addTrace('step', { phone: phone.name, action: actionName, fault: faultName });

  async function runAction() {
    try {
      await allActions[actionName](step);
    } catch (error) {
      ignoreExpectedError(error);
    }
  }
  await (faultName === 'none' ? runAction() : faults[faultName](step, runAction));

  phones.forEach(each => journal.recordWrites(each));
  if (!phone.storage.isAlive()) {
    await phone.reopen();
  }
}
