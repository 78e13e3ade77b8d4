import { say, type TextKey, type TextValues } from '../text/say';

interface FieldError {
  field: string;
  detail: string;
}

/** An RFC 9457 problem document. */
export interface Problem {
  status: number;
  code: string;
  detail: string;
  errors: FieldError[];
}

/** A rule said no. Any other error is a fault. */
export class Refusal extends Error {
  readonly problem: Problem;

  constructor(reason: Problem) {
    super(reason.detail);
    this.problem = reason;
  }
}

export function problem(status: number, code: TextKey, values?: TextValues): Problem {
  return { status, code, detail: say(code, values), errors: [] };
}

export function refuse(status: number, code: TextKey, values?: TextValues): never {
  throw new Refusal(problem(status, code, values));
}

export function refuseField(
  field: string,
  code: TextKey,
  values?: TextValues,
  status = 422,
): never {
  const reason = problem(status, code, values);
  throw new Refusal({ ...reason, errors: [{ field, detail: reason.detail }] });
}
