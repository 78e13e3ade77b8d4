import { useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit';
import { createContext, useContext, useId, useLayoutEffect, useState } from 'react';
import type { Kind, Row } from '@jobwren/domain/records/collections';
import type { Where } from '@jobwren/domain/records/source';
import type { Records } from '../services/recordStore';
import { useWorkspace } from './contexts';

interface Reading<T> {
  value: T;
  kinds: Kind[];
}

const ROOT_SCOPE = 'root';

/** Names the group of local queries that are reread together. */
export const LocalScopeContext = createContext(ROOT_SCOPE);

/** The default structural sharing would copy every row that moves within a list. */
const keepIfEqual = (previous: unknown, next: unknown) =>
  isEqual(previous, next) ? previous : next;

function readTracked<T>(view: Records, read: (records: Records) => T): Reading<T> {
  const kinds = new Set<Kind>();
  const noting = <K extends Kind>(kind: K) => {
    kinds.add(kind);
    return kind;
  };
  const value = read({
    get: (kind, id) => view.get(noting(kind), id),
    list: (kind, where) => view.list(noting(kind), where),
  });
  return { value, kinds: [...kinds] };
}

/**
 * Reads the phone's records, at once, and again whenever a kind that it read changes.
 * The key must name the reading, and hold every value that `read` closes over.
 */
export function useLocal<T>(key: unknown[], read: (records: Records) => T): T {
  const { replica } = useWorkspace();
  const reading = () => readTracked(replica.view, read);
  return useQuery({
    queryKey: ['local', useContext(LocalScopeContext), ...key],
    queryFn: reading,
    initialData: reading,
    meta: { reading },
    structuralSharing: keepIfEqual,
    networkMode: 'always',
    staleTime: Infinity,
    // Long enough for a screen that is being drawn to subscribe.
    gcTime: 10_000,
  }).data.value;
}

/** Brings every reading of the changed kinds up to date, in one step, so that they always agree. */
export function rereadLocal(client: QueryClient, changed: Set<Kind>, scope = ROOT_SCOPE): void {
  const cache = client.getQueryCache();
  const affectedQueries = cache
    .findAll({ queryKey: ['local', scope] })
    .filter(query => (query.state.data as Reading<unknown>).kinds.some(kind => changed.has(kind)));
  for (const query of affectedQueries) {
    if (query.getObserversCount() === 0) {
      cache.remove(query);
    } else {
      const reading = query.meta?.reading as () => Reading<unknown>;
      client.setQueryData(query.queryKey, reading());
    }
  }
}

/** Returns a new scope for `LocalScopeContext`. Its queries catch up when `isPaused` turns false. */
export function usePausableScope(isPaused: boolean): string {
  const scope = useId();
  const client = useQueryClient();
  const { replica } = useWorkspace();
  const [pendingKinds] = useState(() => new Set<Kind>());
  useLayoutEffect(() => {
    if (isPaused) {
      return replica.changed.subscribe(kinds => kinds.forEach(kind => pendingKinds.add(kind)));
    }
    rereadLocal(client, pendingKinds, scope);
    pendingKinds.clear();
    return replica.changed.subscribe(kinds => rereadLocal(client, kinds, scope));
  }, [isPaused, scope, client, replica, pendingKinds]);
  return scope;
}

export const useRecord = <K extends Kind>(
  kind: K,
  id: string | null | undefined,
): Row<K> | undefined => useLocal(['one', kind, id], records => records.get(kind, id));

export const useRecords = <K extends Kind>(kind: K, where?: Where<K>): Row<K>[] =>
  useLocal(['all', kind, where], records => records.list(kind, where));

/** Runs an operation on the phone and queues it. It gives the record's id, or throws a Refusal. */
export function usePerform() {
  const { replica } = useWorkspace();
  return replica.perform;
}
