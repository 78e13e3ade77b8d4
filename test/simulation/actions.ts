import { setImmediate as flushPromises } from 'node:timers/promises';
import { Refusal } from '@jobwren/domain/core/refusal';
import { operationAt } from '@jobwren/domain/operations/catalogue';
import { Unreachable } from '../../src/api/api';
import { NotStored } from '../../src/services/replica';
import { createDocument, createPhoto, toLocalFile } from '../support/files';
import { Killed, StorageFull } from '../support/phone';
import { generateInput, pickRoute } from './generators';
import { createInputSource, isLabel, NoCandidate } from './generators/inputSource';

const DAY_MS = 24 * 3600_000;
const EXPECTED_ERRORS = [NoCandidate, Refusal, Unreachable, NotStored, Killed, StorageFull];

export function ignoreExpectedError(error) {
  if (!EXPECTED_ERRORS.some(type => error instanceof type)) {
    throw error;
  }
}

async function performWrite({ phone, journal }, route, input) {
  const operation = operationAt(route);
  // Sending, issuing, ordering or converting a document again replaces the refused attempt.
  const replaced = phone.outbox.refused.filter(
    ({ write }) => operation.seals && write.route === route && write.input.id === input.id,
  );
  try {
    await phone.perform(operation, input);
  } finally {
    replaced
      .filter(entry => !phone.outbox.entries.includes(entry) || !phone.storage.isAlive())
      .forEach(({ write }) => journal.dismissedWriteIds.add(write.id));
  }
}

async function pullAllPages({ exchange }) {
  while (await exchange.pull()) {}
}

/** Runs the phone's three transfers at the same time, as its background loops do. */
const transferConcurrently = phone =>
  Promise.all(
    [phone.exchange.push(), pullAllPages(phone), phone.fileTransfers.uploader.sendNext()].map(
      transfer => transfer.catch(ignoreExpectedError),
    ),
  );

const pickRefusedEntry = step => createInputSource(step).pickOne(step.phone.outbox.refused);

/** What can happen in one step. */
export const actions = {
  async performOperation(step) {
    const route = pickRoute(step);
    await performWrite(step, route, generateInput(step, route));
  },

  push: ({ phone }) => phone.exchange.push(),

  pull: ({ phone }) => phone.exchange.pull(),

  async pushAndPull({ phone }) {
    await phone.exchange.push();
    await pullAllPages(phone);
  },

  syncAllPhones: ({ phones }) => Promise.all(phones.map(transferConcurrently)),

  upload: ({ phone }) => phone.fileTransfers.uploader.sendNext(),

  async addFile(step) {
    const { pickId, pickOne, nextLabel, random } = createInputSource(step);
    const [field, kind] = pickOne([
      ['jobId', 'jobs'],
      ['jobId', 'jobs'],
      ['leadId', 'leads'],
      ['quoteId', 'quotes'],
    ]);
    const parent = { [field]: pickId(kind) };
    const content = random.nextBoolean(0.3)
      ? await createPhoto({ width: random.nextInteger(8, 64), height: 8 })
      : createDocument(`${nextLabel()}.pdf`);
    const id = await step.phone.fileActions.addFile(toLocalFile(content), { parent });
    step.journal.fileContents.set(id, content.buffer);
    await flushPromises();
  },

  async renameQueuedFile(step) {
    const { pickOne, nextLabel } = createInputSource(step);
    const { file } = pickOne(step.phone.uploadQueue.pending);
    await step.phone.fileActions.updateFile(file.id, { name: nextLabel() });
  },

  async deleteQueuedFile(step) {
    const { file } = createInputSource(step).pickOne(step.phone.uploadQueue.entries);
    await step.phone.fileActions.deleteFile(file.id);
    step.journal.deletedFileIds.add(file.id);
  },

  retryRefusedWrite: step => step.phone.replica.retry(pickRefusedEntry(step)),

  async correctRefusedWrite(step) {
    const { pickOne, nextLabel } = createInputSource(step);
    const entry = pickRefusedEntry(step);
    const { input } = entry.write;
    const field = pickOne(Object.keys(input).filter(name => isLabel(input[name])));
    await step.phone.replica.retry(entry, { ...input, [field]: nextLabel() });
  },

  async discardRefusedWrite(step) {
    const entry = pickRefusedEntry(step);
    await step.phone.outbox.drop([entry]);
    step.journal.dismissedWriteIds.add(entry.write.id);
  },

  deliverDelayedRequest: ({ delayedRequests }) => delayedRequests.shift()?.(),

  restartApp: ({ phone }) => phone.reopen(),

  setClock({ phone, random, journal }) {
    phone.clockError = random.pickOne([-DAY_MS, 0, DAY_MS]);
    if (phone.clockError !== 0) {
      journal.recordFault('wrongClock');
    }
  },

  expireToken({ phone, journal }) {
    phone.gateway.isTokenExpired = true;
    journal.recordFault('expiredToken');
  },

  setMailServerState({ cluster, random, journal }) {
    const isAvailable = random.nextBoolean(0.6);
    cluster.mailbox.setAvailable(isAvailable);
    if (!isAvailable) {
      journal.recordFault('mailServerDown');
    }
  },

  /** The admin takes a task from the field worker, whose phone still shows it. */
  async reassignTask(step) {
    const [adminPhone, , fieldPhone] = step.phones;
    const { pickId, userId } = createInputSource({ ...step, phone: fieldPhone });
    const id = pickId('tasks', task => task.jobId && task.assigneeIds.includes(userId));
    await performWrite({ ...step, phone: adminPhone }, 'PATCH /tasks/:id', { id, assigneeIds: [] });
    step.journal.recordWrites(adminPhone);
    await adminPhone.exchange.push();
    step.journal.recordFault('reassignment');
  },
};
