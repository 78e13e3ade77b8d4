import { uniq } from 'es-toolkit';
import type { Problem } from '@jobwren/domain/core/refusal';
import { operationAt } from '@jobwren/domain/operations/catalogue';
import { fieldOf, type Change } from '@jobwren/domain/records/collections';
import type { Entry } from './outbox';
import type { Records } from './recordStore';

// A refused write holds back writes on the records that it would have made, and any send, issue,
// order or convert of a document that it would have changed. All others go on.

const seals = (entry: Entry) => operationAt(entry.write.route)?.seals ?? false;

export function reachOf(changes: Change[], before: Records): Pick<Entry, 'makes' | 'touches'> {
  const touches = changes
    .filter(({ kind }) => kind !== 'history')
    .flatMap(({ kind, id, row }) => {
      const record = row ?? before.get(kind, id) ?? {};
      return [id, fieldOf(record, 'parentId'), fieldOf(record, 'quoteId')];
    });
  return {
    makes: changes.filter(({ kind, id }) => !before.get(kind, id)).map(change => change.id),
    touches: uniq(touches).filter(id => typeof id === 'string'),
  };
}

/** The earlier edits of its document, without which a sealing write must not be applied. */
export const prerequisitesOf = (entry: Entry, all: readonly Entry[]) =>
  seals(entry)
    ? all.filter(
        other =>
          other.order < entry.order &&
          !seals(other) &&
          other.touches.includes(String(entry.write.input.id)),
      )
    : [];

/** The refused write that is the real cause of this entry's refusal, if there is one. */
export function holderOf(entry: Entry, problem: Problem, refused: Entry[]): string | undefined {
  const named = Object.values(entry.write.input).flat();
  const holder =
    problem.code === 'common.held'
      ? prerequisitesOf(entry, refused)[0]
      : refused.find(
          other => other.order < entry.order && other.makes.some(id => named.includes(id)),
        );
  return holder && (holder.heldBy ?? holder.write.id);
}

/** Refused sends, issues, orders and converts that this entry does over. */
export const supersededBy = (entry: Entry, refused: Entry[]) =>
  refused.filter(
    ({ write }) =>
      seals(entry) && write.route === entry.write.route && write.input.id === entry.write.input.id,
  );
