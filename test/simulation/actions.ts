import { setImmediate as flushPromises } from 'node:timers/promises';
import { without } from 'es-toolkit';
import { Refusal } from '@jobwren/domain/core/refusal';
import { operationAt } from '@jobwren/domain/operations/catalogue';
import { Unreachable } from '../../src/api/api';
import { NotStored } from '../../src/services/replica';
import { createDocument, createPhoto, toLocalFile } from '../support/files';
import { Killed, StorageFull } from '../support/phone';
import { generateInput, pickRoute } from './generators';
import { createInputSource, isLabel, NoCandidate } from './generators/inputSource';

const EXPECTED_ERRORS = [NoCandidate, Refusal, Unreachable, NotStored, Killed, StorageFull];

export function ignoreExpectedError(error) {
  if (!EXPECTED_ERRORS.some(type => error instanceof type)) {
    throw error;
  }
}

export async function performWrite({ phone, journal }, route, input) {
  const operation = operationAt(route);
  // Sending, issuing, ordering or converting a document again replaces the refused attempt.
  const replaced = phone.outbox.refused.filter(
    ({ write }) => operation.seals && write.route === route && write.input.id === input.id,
  );
  try {
    await phone.perform(operation, input);
  } finally {
    journal.recordWrites(phone);
    replaced
      .filter(entry => !phone.outbox.entries.includes(entry) || !phone.storage.isAlive())
      .forEach(({ write }) => journal.dismissedWriteIds.add(write.id));
  }
}

async function pullAllPages({ exchange }) {
  while (await exchange.pull()) {}
}

/** The transfers that a phone's background loops run independently of each other. */
const listTransfers = phone => [
  () => phone.exchange.push().catch(ignoreExpectedError),
  () => pullAllPages(phone).catch(ignoreExpectedError),
  () => phone.fileTransfers.uploader.sendNext().catch(ignoreExpectedError),
];

const pickRefusedEntry = step => createInputSource(step).pickOne(step.phone.outbox.refused);

/** What a user, a phone or the network does in one step. */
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

  syncAllPhones: ({ phones }) => Promise.all(phones.flatMap(listTransfers).map(run => run())),

  /** While one transfer waits for its reply, the user works and the other transfers finish. */
  async workDuringSlowReply(step) {
    const { gateway } = step.phone;
    const transfers = listTransfers(step.phone);
    const slowTransfer = step.random.pickOne(transfers);
    const finishSlowTransfer = await gateway.holdReply(slowTransfer);
    for (const name of [
      'performOperation',
      step.random.pickOne(['renameQueuedFile', 'deleteQueuedFile']),
    ]) {
      await actions[name](step).catch(ignoreExpectedError);
    }
    for (const runTransfer of without(transfers, slowTransfer)) {
      await runTransfer();
    }
    await finishSlowTransfer();
  },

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
};
