import type { ChangePage, Outcome, SyncInput } from '@jobwren/domain/sync/protocol';
import type { Api } from './api';

export const sendWrites = (api: Api, batch: SyncInput, signal?: AbortSignal) =>
  api.request<{ outcomes: Outcome[] }>({
    method: 'POST',
    path: '/sync',
    body: batch,
    timeoutSeconds: 60,
    signal,
  });

export const fetchChanges = (
  api: Api,
  query: { since?: string; wait: number },
  signal?: AbortSignal,
) => api.request<ChangePage>({ path: '/changes', query, timeoutSeconds: query.wait + 60, signal });

export const findLostWrites = (api: Api, ids: string[]) =>
  api.request<{ ids: string[] }>({ method: 'POST', path: '/sync/lost', body: { ids } });
