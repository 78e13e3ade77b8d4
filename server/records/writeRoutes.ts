import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { present } from '@jobwren/domain/access/present';
import * as field from '@jobwren/domain/core/fields';
import { parse } from '@jobwren/domain/core/parse';
import { Refusal } from '@jobwren/domain/core/refusal';
import type { Operation } from '@jobwren/domain/operations/operation';
import { collections } from '@jobwren/domain/records/collections';
import { correctClock } from '@jobwren/domain/sync/protocol';
import { route } from '../http/route';
import type { Ledger } from '../sync/ledger';

/** Any write may say when it was made, and which version of the record its author saw. */
const envelope = z.object({
  updatedAt: field.instant.optional(),
  version: z.number().int().optional(),
});
const headers = z.object({ 'idempotency-key': field.id.optional() });

function statusOf({ route: name, creates }: Operation): number {
  if (name.startsWith('DELETE')) {
    return 204;
  }
  return creates ? 201 : 200;
}

/** An operation as a REST route: a batch of one, down the same path as a phone's queue. */
export const writeRoute = (ledger: Ledger, operation: Operation) =>
  route({
    route: operation.route,
    title: operation.title,
    roles: operation.roles,
    status: statusOf(operation),
    input: (operation.input as unknown as z.ZodObject<{}>).safeExtend(envelope.shape),
    output: collections[operation.kind].schema,
    async handle({ actor, input: { updatedAt, version, ...input }, request }) {
      const now = new Date();
      const write = {
        id: parse(headers, request.headers)['idempotency-key'] ?? randomUUID(),
        route: operation.route,
        input,
        updatedAt: updatedAt ?? now.toISOString(),
        seenVersion: version,
      };
      const writes = correctClock({ sentAt: now.toISOString(), writes: [write] }, now.getTime());
      const {
        outcomes: [outcome],
        records,
      } = await ledger.apply({ actor }, writes);
      if (outcome?.status !== 'applied') {
        throw outcome && new Refusal(outcome.problem);
      }
      return present(
        records,
        actor,
        operation.kind,
        await records.get(operation.kind, outcome.recordId),
      );
    },
  });
