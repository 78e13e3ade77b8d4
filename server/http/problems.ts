import { STATUS_CODES } from 'node:http';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { problem, Refusal, type Problem } from '@jobwren/domain/core/refusal';
import { isOutage } from '../db/connect';

function problemOf(error: Error & { status?: number }): Problem {
  if (error instanceof Refusal) {
    return error.problem;
  }
  // Express gives a status to what it could not read: bad JSON, a bad path, too large a body.
  if (error.status && error.status < 500) {
    return problem(error.status, 'common.unreadable', { cause: error.message });
  }
  return isOutage(error) ? problem(503, 'common.unavailable') : problem(500, 'common.crashed');
}

export const answerProblems =
  (log: Logger): ErrorRequestHandler =>
  (error, request, response, _next) => {
    const answer = problemOf(error);
    if (answer.status >= 500) {
      // Logs the route pattern, because a path can contain a secret token.
      log.error({ err: error }, `${request.method} ${request.route?.path} failed`);
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    response
      .status(answer.status)
      .type('application/problem+json')
      .json({ type: 'about:blank', title: STATUS_CODES[answer.status], ...answer });
  };
