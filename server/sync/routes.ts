import { z } from 'zod';
import { everyone } from '@jobwren/domain/access/roles';
import { whole } from '@jobwren/domain/core/fields';
import { correctClock, lostInput, syncInput } from '@jobwren/domain/sync/protocol';
import { route } from '../http/route';
import type { Ledger } from './ledger';

const LONGEST_WAIT_SECONDS = 25;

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
      const patience = new AbortController();
      const timer = setTimeout(() => patience.abort(), wait * 1000);
      response.once('close', () => {
        clearTimeout(timer);
        patience.abort();
      });
      // Listening begins before the first look, so that no write falls between the two.
      const written = ledger.nextWrite(actor, patience.signal);
      const page = await ledger.changes(actor, since);
      if (page.cursor !== since || wait === 0) {
        return page;
      }
      await written;
      return response.closed ? undefined : ledger.changes(actor, since);
    },
  }),
];
