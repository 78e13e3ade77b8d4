import { useSyncExternalStore } from 'react';
import { useWorkspace } from './contexts';

export function useSyncState() {
  const { syncer } = useWorkspace();
  return useSyncExternalStore(syncer.changed.subscribe, () => syncer.state);
}

/** The writes under "Needs attention", each with those that wait for it. */
export function useRefusedWrites() {
  const { outbox } = useWorkspace();
  const refused = useSyncExternalStore(outbox.changed.subscribe, () => outbox.entries).filter(
    entry => entry.problem,
  );
  return refused
    .filter(entry => !refused.some(holder => holder.write.id === entry.heldBy))
    .map(entry => ({ entry, held: refused.filter(other => other.heldBy === entry.write.id) }));
}
