import { parse } from '../core/parse';
import { problem, refuse, Refusal } from '../core/refusal';
import { Draft } from '../records/draft';
import type { Source } from '../records/source';
import type { Applied, Outcome, RefusedAttempt, Write } from '../sync/protocol';
import { operationAt } from './catalogue';
import { Context, type Origin } from './context';
import { settleBatch, settleWrite } from './settle';

/** Runs one write. It reaches the batch whole, or throws and leaves the batch as it was. */
export async function applyWrite(batch: Draft, origin: Origin, write: Write): Promise<string> {
  const operation = operationAt(write.route) ?? refuse(404, 'common.unknownRoute');
  if (!operation.roles.includes(origin.actor.role)) {
    refuse(403, 'common.forbidden');
  }
  const ctx = new Context(batch, origin, write);
  const recordId = await operation.run(ctx, parse(operation.input, write.input));
  await settleWrite(ctx);
  batch.apply(ctx.records.changes());
  return recordId;
}

const getAttemptKey = ({ id, attempt }: Pick<Write, 'id' | 'attempt'>) => `${id}/${attempt}`;

/**
 * Runs writes in order. Each is applied or refused alone. A write in `earlier`, or an attempt in
 * `earlierRefusals`, is only answered, so a duplicate request changes nothing.
 */
export async function applyBatch(
  source: Source,
  origin: Origin,
  writes: Write[],
  earlier: Applied[],
  earlierRefusals: RefusedAttempt[] = [],
) {
  const batch = new Draft(source);
  const known = new Map(earlier.map(applied => [applied.id, applied]));
  const outcomes: Outcome[] = [];
  const fresh: Applied[] = [];

  async function outcomeOf(write: Write): Promise<Outcome> {
    const { id, route, after = [] } = write;
    const before = known.get(id);
    if (before) {
      return before.route === route
        ? before
        : { id, status: 'refused', problem: problem(422, 'common.keyReused') };
    }
    if (after.some(needed => !known.has(needed))) {
      return { id, status: 'refused', problem: problem(424, 'common.held') };
    }
    try {
      const recordId = await applyWrite(batch, origin, write);
      const applied: Applied = {
        id,
        status: 'applied',
        route,
        recordId,
        version: origin.server?.version ?? 0,
      };
      known.set(id, applied);
      fresh.push(applied);
      return applied;
    } catch (error) {
      if (error instanceof Refusal) {
        return { id, status: 'refused', problem: error.problem };
      }
      throw error;
    }
  }

  const refusals = new Map(earlierRefusals.map(refusal => [getAttemptKey(refusal), refusal]));
  const freshRefusals: RefusedAttempt[] = [];

  async function runAttemptOnce(write: Write): Promise<Outcome> {
    const { id, attempt } = write;
    const earlierRefusal = refusals.get(getAttemptKey(write));
    if (earlierRefusal) {
      return { id, status: 'refused', problem: earlierRefusal.problem };
    }
    const outcome = await outcomeOf(write);
    if (attempt && outcome.status === 'refused') {
      const refusal = { id, attempt, problem: outcome.problem };
      refusals.set(getAttemptKey(write), refusal);
      freshRefusals.push(refusal);
    }
    return outcome;
  }

  for (const write of writes) {
    outcomes.push(await runAttemptOnce(write));
  }
  await settleBatch(batch);
  return { batch, outcomes, fresh, freshRefusals };
}
