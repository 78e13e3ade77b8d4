import { promisify } from 'node:util';
import { sumBy } from 'es-toolkit';
import express, { type Request, type Response } from 'express';
import { refuse } from '@jobwren/domain/core/refusal';

const MAX_BODY_MEGABYTES = 2;
const MAX_BODY_BYTES = MAX_BODY_MEGABYTES * 1024 * 1024;

// Validation allocates an issue for every invalid value, and 2 MB of JSON holds a million values.
const MAX_VALUES = 100_000;
const MAX_LIST_LENGTH = 10_000;
const MAX_DEPTH = 20;

const parseJson = promisify(express.json({ limit: MAX_BODY_BYTES }));

const refuseComplexBody = () => refuse(413, 'common.bodyTooComplex');

function countValues(value: unknown, depth = 0): number {
  const children = value && typeof value === 'object' ? Object.values(value) : [];
  if (depth > MAX_DEPTH || children.length > MAX_LIST_LENGTH) {
    refuseComplexBody();
  }
  return 1 + sumBy(children, child => countValues(child, depth + 1));
}

/** Parses a JSON body into `request.body`, and returns it. Any other body is left unread. */
export async function readJsonBody(request: Request, response: Response): Promise<object> {
  // `express.json` reads an oversized body to its end before it reports the error.
  if (request.is('json') && Number(request.get('content-length')) > MAX_BODY_BYTES) {
    refuse(413, 'common.bodyTooLarge', { limit: MAX_BODY_MEGABYTES });
  }
  await parseJson(request, response);
  if (countValues(request.body) > MAX_VALUES) {
    refuseComplexBody();
  }
  return request.body;
}
