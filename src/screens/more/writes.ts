import { operationAt } from '@jobwren/domain/operations/catalogue';
import type { Kind } from '@jobwren/domain/records/collections';
import type { Entry } from '../../services/outbox';
import type { Records } from '../../services/recordStore';

export const titleOf = ({ write }: Entry) => operationAt(write.route)?.title ?? '';

const PICKED =
  /^(id|at|start|end|clock\w+|kind|stage|status|role|layout|parentType|strokes|expectedTotal)$|(Id|At|Url)$/;

/** The fields of a write that the user entered, and so can read and correct. */
export const typedFields = ({ write }: Entry) =>
  Object.entries(write.input).filter(
    (field): field is [string, string] => typeof field[1] === 'string' && !PICKED.test(field[0]),
  );

const SUBJECT_FIELDS = ['id', 'invoiceId', 'parentId', 'taskId', 'jobId', 'quoteId', 'clientId'];

/** The first record of one of `kinds` that the write's input names and `records` still holds. */
export function findSubject({ write }: Entry, records: Records, kinds: Kind[]) {
  return SUBJECT_FIELDS.map(name => write.input[name])
    .filter(id => typeof id === 'string')
    .flatMap(id => kinds.map(kind => ({ kind, id })))
    .find(({ kind, id }) => records.get(kind, id));
}

/**
 * A write with an outdated `expectedTotal` can only be made again from its document. No edit of
 * the input helps a write whose record is missing or forbidden.
 */
export function getRemedies(entry: Entry) {
  const canRetry = entry.problem?.code !== 'common.totalChanged';
  const isUnavailable = entry.problem?.status === 403 || entry.problem?.status === 404;
  return { canRetry, canFix: canRetry && !isUnavailable && typedFields(entry).length > 0 };
}
