import type { z } from 'zod';
import { say } from '../text/say';
import { Refusal } from './refusal';

function explain(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return say('common.field.required');
  }
  switch (issue.code) {
    case 'too_big': {
      const limit = String(issue.maximum);
      if (issue.origin === 'array') {
        return say('common.field.tooMany', { limit });
      }
      return say(issue.origin === 'string' ? 'common.field.tooLong' : 'common.field.tooLarge', {
        limit,
      });
    }
    case 'too_small':
      return say(issue.origin === 'string' ? 'common.field.tooShort' : 'common.field.tooSmall', {
        limit: String(issue.minimum),
      });
    case 'invalid_value':
      return say('common.field.oneOf', { values: issue.values.join(', ') });
    case 'unrecognized_keys':
      return say('common.field.unknown');
    default:
      return say('common.field.invalid');
  }
}

const MOST_ERRORS = 20;

/** Checks input against its schema, and refuses it with a message for each bad field. */
export function parse<T>(schema: z.ZodType<T>, input: unknown): T {
  const result = schema.safeParse(input, { error: explain });
  if (result.success) {
    return result.data;
  }
  const errors = result.error.issues
    .flatMap(issue => {
      const paths =
        issue.code === 'unrecognized_keys'
          ? issue.keys.map(key => [...issue.path, key])
          : [issue.path];
      return paths.map(path => ({ field: path.join('.'), detail: issue.message }));
    })
    .slice(0, MOST_ERRORS);
  const detail = errors.map(error => `${error.field || 'body'}: ${error.detail}`).join(' ');
  throw new Refusal({ status: 422, code: 'common.invalid', detail, errors });
}
