import { sortBy } from 'es-toolkit';
import { operationAt } from '@jobwren/domain/operations/catalogue';
import { isLabel } from '../generators/inputSource';
import { indexById } from './compare';

/** The phones' writes that the server applied, with `recordId` and `version`, oldest first. */
function listAppliedWrites({ journal, snapshot }) {
  const results = indexById(snapshot.appliedWrites);
  const applied = [...journal.writes.values()].filter(({ id }) => results.has(id));
  return sortBy(
    applied.map(write => ({ ...write, ...results.get(write.id) })),
    ['version'],
  );
}

export function* checkNoServerErrors({ journal, cluster }) {
  for (const request of new Set(journal.serverErrors)) {
    yield `status 500 for ${request}`;
  }
  for (const server of cluster.servers.filter(({ hasExited }) => hasExited)) {
    yield `server process ${server.pid} exited without being killed`;
  }
}

/** Each write was applied once, or else is under "Needs attention" or was dismissed from there. */
export function* checkWritesAppliedOnce({ journal, snapshot, phones }) {
  const results = indexById(snapshot.appliedWrites);
  const refusedIds = new Set(
    phones.flatMap(phone => phone.outbox.refused).map(({ write }) => write.id),
  );
  for (const { id, route } of journal.writes.values()) {
    const isRefused = refusedIds.has(id) || journal.dismissedWriteIds.has(id);
    const reportedVersions = [...(journal.appliedVersions.get(id) ?? [])];
    if (results.has(id) && isRefused) {
      yield `write ${id} (${route}) was applied, but its user was told that it was refused`;
    } else if (!results.has(id) && !isRefused) {
      yield `write ${id} (${route}) is lost`;
    } else if (reportedVersions.some(version => version !== results.get(id)?.version)) {
      yield `write ${id} (${route}) was reported as applied at versions ${reportedVersions}`;
    }
  }
}

/** A record that an applied write created exists, unless it was deleted. */
export function* checkRecordsKept(endState) {
  const { snapshot } = endState;
  const deletions = indexById(snapshot.deletions);
  for (const { id, route, recordId } of listAppliedWrites(endState)) {
    const { creates, kind } = operationAt(route);
    if (creates && !deletions.has(recordId) && !snapshot[kind].some(row => row.id === recordId)) {
      yield `record ${recordId} of write ${id} (${route}) is missing`;
    }
  }
}

/** The last applied edit of a text field is its value, or else a conflict note holds that text. */
export function* checkEditsKept(endState) {
  const { snapshot } = endState;
  const conflictNotes = snapshot.history.filter(entry => entry.kind === 'conflict');
  const writes = listAppliedWrites(endState);
  // Converting a lead or an account again recreates its deleted client under the same id.
  const deletedIds = new Set([
    ...snapshot.deletions.map(({ id }) => id),
    ...writes.filter(({ route }) => route.startsWith('DELETE')).map(({ recordId }) => recordId),
  ]);
  const edits = writes.filter(
    ({ route, recordId }) => route.startsWith('PATCH') && !deletedIds.has(recordId),
  );
  const lastEdits = new Map();
  for (const { route, recordId, input } of edits) {
    for (const [field, text] of Object.entries(input).filter(([, value]) => isLabel(value))) {
      lastEdits.set(`${recordId} ${field}`, {
        kind: operationAt(route).kind,
        recordId,
        field,
        text,
      });
    }
  }
  for (const { kind, recordId, field, text } of lastEdits.values()) {
    const row = snapshot[kind].find(({ id }) => id === recordId);
    if (row && row[field] !== text && !conflictNotes.some(note => note.text.includes(text))) {
      yield `${kind} ${recordId}: ${field} is ${row[field]}, and the edit to ${text} left no trace`;
    }
  }
}
