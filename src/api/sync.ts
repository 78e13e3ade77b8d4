import { Refusal } from '@jobwren/domain/core/refusal';
import type { ChangePage, Outcome, SyncInput } from '@jobwren/domain/sync/protocol';
import type { Api } from './api';

const UNREADABLE_BODY_STATUSES = [400, 413, 422];

/**
 * Returns the outcomes of a prefix of `batch.writes`. If the server rejects the request body as a
 * whole, the batch is halved until the invalid write is alone, so that it cannot block the queue.
 */
export async function sendWrites(
  api: Api,
  batch: SyncInput,
  signal?: AbortSignal,
): Promise<Outcome[]> {
  try {
    const { outcomes } = await api.request<{ outcomes: Outcome[] }>({
      method: 'POST',
      path: '/sync',
      body: batch,
      timeoutSeconds: 60,
      signal,
    });
    return outcomes;
  } catch (error) {
    if (!(error instanceof Refusal) || !UNREADABLE_BODY_STATUSES.includes(error.problem.status)) {
      throw error;
    }
    const { writes } = batch;
    if (writes.length > 1) {
      return sendWrites(
        api,
        { ...batch, writes: writes.slice(0, Math.floor(writes.length / 2)) },
        signal,
      );
    }
    return writes.map(({ id }) => ({ id, status: 'refused', problem: error.problem }));
  }
}

export const fetchChanges = (
  api: Api,
  query: { since?: string; wait: number },
  signal?: AbortSignal,
) => api.request<ChangePage>({ path: '/changes', query, timeoutSeconds: query.wait + 60, signal });

export const findLostWrites = (api: Api, ids: string[]) =>
  api.request<{ ids: string[] }>({ method: 'POST', path: '/sync/lost', body: { ids } });
