import { expect, test } from 'vitest';
import { describeFailure } from '../../server/mail/describeFailure';

test.each([
  [{ code: 'ESOCKET', message: 'connect ECONNREFUSED' }, 'The mail server could not be reached.'],
  [{ code: 'EENVELOPE', response: '550 Unknown' }, 'An address was refused: 550 Unknown'],
  [{ message: 'The files are too large.' }, 'The files are too large.'],
])('the mail error %j is shown as "%s"', (error, expected) => {
  expect(describeFailure(error)).toBe(expected);
});
