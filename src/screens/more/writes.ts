import { operationAt } from '@jobwren/domain/operations/catalogue';
import type { Entry } from '../../services/outbox';

export const titleOf = ({ write }: Entry) => operationAt(write.route)?.title ?? '';

const PICKED =
  /^(id|at|start|end|clock\w+|kind|stage|status|role|layout|parentType|strokes|expectedTotal)$|(Id|At|Date)$/;

/** The fields of a write that the user typed, and so can read and correct as text. */
export const typedFields = ({ write }: Entry) =>
  Object.entries(write.input).filter(
    (field): field is [string, string] => typeof field[1] === 'string' && !PICKED.test(field[0]),
  );
