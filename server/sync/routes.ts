import { z } from 'zod';
import { everyone, type Actor } from '@jobwren/domain/access/roles';
import { whole } from '@jobwren/domain/core/fields';
import { correctClock, lostInput, syncInput, type ChangePage } from '@jobwren/domain/sync/protocol';
import { route } from '../http/route';
import type { Ledger } from './ledger';

const LONGEST_WAIT_SECONDS = 25;
const CONNECTION_CLOSED = 'connection closed';

const isEmptyPage = ({ changes, more, fresh }: ChangePage) =>
  changes.length === 0 && !more && !fresh;

/** Waits through writes that `actor` may not see, which would otherwise cost a request each. */
async function waitForChanges(
  ledger: Ledger,
  actor: Actor,
  since: string | undefined,
  signal: AbortSignal,
): Promise<ChangePage | undefined> {
  // Subscribes before each read, so that no write falls between the two.
  let nextWrite = ledger.nextWrite(actor, signal);
  let page = await ledger.changes(actor, since);
  let shouldWait = page.cursor === since;
  while (shouldWait) {
    await nextWrite;
    if (signal.reason === CONNECTION_CLOSED) {
      return undefined;
    }
    nextWrite = ledger.nextWrite(actor, signal);
    const { cursor } = page;
    page = await ledger.changes(actor, cursor);
    // An unchanged cursor means a timeout, a shutdown or a reconnection to the database.
    shouldWait = isEmptyPage(page) && page.cursor !== cursor && !signal.aborted;
  }
  return page;
}

export const syncRoutes = (ledger: Ledger) => [
  route({
    route: 'POST /sync',
    title: 'Apply a batch of queued writes, in order',
    roles: everyone,
    input: syncInput,
    async handle({ actor, input }) {
      const { outcomes } = await ledger.apply(
        { actor, deviceId: input.deviceId },
        correctClock(input, Date.now()),
      );
      return { outcomes };
    },
  }),

  route({
    route: 'POST /sync/lost',
    title: 'Which of these writes the server does not have',
    roles: everyone,
    input: lostInput,
    async handle({ actor, input }) {
      const known = new Set(
        (await ledger.appliedAmong(actor, input.ids)).map(applied => applied.id),
      );
      return { ids: input.ids.filter(id => !known.has(id)) };
    },
  }),

  route({
    route: 'GET /changes',
    title: 'The working set, or what changed since a cursor',
    roles: everyone,
    input: z.object({
      since: z.string().max(200).optional(),
      wait: whole(0, LONGEST_WAIT_SECONDS).default(LONGEST_WAIT_SECONDS),
    }),
    async handle({ actor, input: { since, wait }, response }) {
      if (wait === 0) {
        return ledger.changes(actor, since);
      }
      const timeout = new AbortController();
      const timer = setTimeout(() => timeout.abort(), wait * 1000);
      response.once('close', () => {
        clearTimeout(timer);
        timeout.abort(CONNECTION_CLOSED);
      });
      return waitForChanges(ledger, actor, since, timeout.signal);
    },
  }),
];
