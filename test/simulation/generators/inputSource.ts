import { sortBy } from 'es-toolkit';

/** The phone holds no record that the operation could apply to. */
export class NoCandidate extends Error {}

/** The mail server rejects this recipient permanently. */
export const REJECTED_ADDRESS = 'rejected@example.com';

const MINUTE_MS = 60_000;
const DAY_MINUTES = 24 * 60;
const START_OF_TODAY = new Date(new Date().setUTCHours(0, 0, 0, 0)).toISOString();

export const isLabel = value => /^label-\w+$/.test(value);

export const addMinutes = (instant, minutes) =>
  new Date(Date.parse(instant) + minutes * MINUTE_MS).toISOString();

export const getRole = ({ view, account }) =>
  (view.get('users', account.user.id) ?? account.user).role;

/** Random values and records from which a generator builds an input, as one phone sees them. */
export function createInputSource({ phone, phones, random, focusId }) {
  const staffIds = phones.map(({ account }) => account.user.id);

  function pickOne(items) {
    if (items.length === 0) {
      throw new NoCandidate();
    }
    return random.pickOne(items);
  }

  const listRows = (kind, predicate = () => true) =>
    sortBy(phone.view.list(kind).filter(predicate), ['id']);

  /** Half of all picks take the first row after `focusId`, so that phones contend for records. */
  function pickRow(kind, predicate) {
    const rows = listRows(kind, predicate);
    const startId = random.nextBoolean(0.5) ? focusId : random.nextId();
    return rows.find(row => row.id >= startId) ?? pickOne(rows.slice(0, 1));
  }

  /** A text that no other write uses. */
  const nextLabel = () => `label-${random.nextId().slice(-12)}`;

  return {
    random,
    view: phone.view,
    userId: phone.account.user.id,
    isField: getRole(phone) === 'field',
    /** The admin, the office user and the field worker. */
    staffIds,
    pickOne,
    pickRow,
    listRows,
    nextLabel,
    pickId: (kind, predicate) => pickRow(kind, predicate).id,
    pickSubset: items => items.filter(() => random.nextBoolean(0.5)),
    /** A non-empty subset of `fields`, as a form sends only the fields that changed. */
    pickFields: fields => Object.fromEntries(random.pickSome(Object.entries(fields), 2)),
    nextDecimal: (max, places = 2) =>
      (random.nextInteger(1, max * 10 ** places) / 10 ** places).toFixed(places),
    nextTaxRate: () => random.pickOne(['0', '9.975', '10', '15']),
    nextEmail: () => (random.nextBoolean(0.4) ? REJECTED_ADDRESS : `${nextLabel()}@example.com`),
    /** An instant between `fromDay` and `toDay`, counted in days from today. */
    nextInstant: (fromDay, toDay) =>
      addMinutes(START_OF_TODAY, random.nextInteger(fromDay * DAY_MINUTES, toDay * DAY_MINUTES)),
  };
}

/** Builds the generator of an operation whose only input is the id of a record of `kind`. */
export const generateId = (kind, predicate) => source => ({ id: source.pickId(kind, predicate) });

/** Like `generateId`, with the total that the phone shows for the document. */
export const generateIdAndTotal = (kind, predicate) => source => {
  const { id, total } = source.pickRow(kind, predicate);
  return { id, expectedTotal: total };
};
