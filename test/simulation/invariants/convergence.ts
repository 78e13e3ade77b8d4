import { omit } from 'es-toolkit';
import { kinds, withDefaults } from '@jobwren/domain/records/collections';
import { compareFields } from './compare';

const indexRecords = records =>
  new Map(records.map(record => [`${record.kind} ${record.id}`, record]));

function* compareRecords(name, records, expectedRecords) {
  const [actual, expected] = [indexRecords(records), indexRecords(expectedRecords)];
  for (const [key, { kind, row }] of expected) {
    if (actual.has(key)) {
      yield* compareFields(`${name}: ${kind}`, actual.get(key).row, withDefaults(kind, row));
    } else {
      yield `${name}: ${key} is missing`;
    }
  }
  for (const key of actual.keys()) {
    if (!expected.has(key)) {
      yield `${name}: ${key} is not on the server`;
    }
  }
}

/** Leaves out the files that are still in the phone's upload queue. */
const omitQueuedFiles = ({ uploadQueue }, records) =>
  records.filter(({ id }) => !uploadQueue.entries.some(upload => upload.file.id === id));

/** Each phone shows what the server sends a new phone of its user, also after a restart. */
export function* checkPhonesMatchServer({ phoneStates }) {
  for (const { phone, shownRecords, storedRecords, serverRecords } of phoneStates) {
    const expected = omitQueuedFiles(phone, serverRecords);
    yield* compareRecords(`${phone.name} phone`, omitQueuedFiles(phone, shownRecords), expected);
    yield* compareRecords(
      `restarted ${phone.name} phone`,
      omitQueuedFiles(phone, storedRecords),
      expected,
    );
  }
}

/** The admin is sent every table row, except other users' notices and reminders. */
export function* checkAdminCopyMatchesTables({
  snapshot,
  phoneStates: [{ phone, serverRecords }],
}) {
  const isPrivate = (kind, row) =>
    ['notices', 'reminders'].includes(kind) && row.userId !== phone.account.user.id;
  const tableRecords = kinds.flatMap(kind =>
    snapshot[kind]
      .filter(row => !isPrivate(kind, row))
      .map(row => ({ kind, id: row.id, row: omit(row, ['stamps', 'rootId', 'isOpen']) })),
  );
  yield* compareRecords('admin copy', serverRecords, tableRecords);
}
