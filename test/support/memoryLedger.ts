import { EventEmitter, once } from 'node:events';
import { memoize, orderBy } from 'es-toolkit';
import { present, sightOf } from '@jobwren/domain/access/present';
import { applyBatch } from '@jobwren/domain/operations/apply';
import { rootOf } from '@jobwren/domain/records/families';
import { parseSearchTerms } from '@jobwren/domain/search/terms';
import { RecordStore } from '../../src/services/recordStore';
import { buildSearchIndex, filterMatches } from '../../src/services/searchIndex';

/** The server's ledger, kept in the phone's record store. Its working set is everything. */
export class MemoryLedger {
  news = new EventEmitter().setMaxListeners(0);
  bookOf = memoize(_businessId => ({ store: new RecordStore(), log: [], applied: [] }));

  recordsOf = actor => this.bookOf(actor.businessId).store;

  users = () => [...this.bookOf.cache.values()].flatMap(book => book.store.list('users'));

  async page(actor, kind, { where, searchText, order, after, limit }) {
    const records = this.recordsOf(actor);
    const rows = orderBy(records.list(kind, where), order.fields, [order.direction]);
    const matches = searchText
      ? filterMatches(rows, buildSearchIndex(records, kind), parseSearchTerms(searchText))
      : rows;
    return matches.slice(matches.findIndex(row => row.id === after?.at(-1)) + 1).slice(0, limit);
  }

  commit(actor, changes) {
    const { store, log } = this.bookOf(actor.businessId);
    const stamped = changes.map(change => ({
      ...change,
      row: change.row && { ...change.row, version: log.length + 1 },
    }));
    log.push(stamped);
    store.apply(stamped);
    this.news.emit(actor.businessId);
  }

  async apply({ actor, deviceId }, writes) {
    const { store, log, applied } = this.bookOf(actor.businessId);
    const server = {
      version: log.length + 1,
      hasAccount: async email => this.users().some(user => user.email === email),
      findPrice: async () => undefined,
    };
    const { batch, outcomes, fresh } = await applyBatch(
      store,
      { actor, deviceId, server },
      writes,
      applied,
    );
    if (fresh.length > 0) {
      applied.push(...fresh);
      this.commit(actor, batch.changes());
    }
    return { outcomes, records: store };
  }

  appliedAmong = async (actor, ids) =>
    this.bookOf(actor.businessId).applied.filter(({ id }) => ids.includes(id));

  async changes(actor, since) {
    const { store, log } = this.bookOf(actor.businessId);
    const page = { cursor: String(log.length), version: log.length, more: false };
    if (!since || store.get('users', actor.id).scopeVersion > Number(since)) {
      return {
        ...page,
        fresh: since ? 'rescoped' : 'first',
        changes: (await this.seen(actor, store.all())).filter(({ row }) => row),
      };
    }
    return { ...page, changes: await this.seen(actor, log.slice(Number(since)).flat()) };
  }

  async family(actor, rootId) {
    const members = this.recordsOf(actor)
      .all()
      .filter(({ kind, row }) => rootOf(kind, row) === rootId);
    return (await this.seen(actor, members)).filter(({ row }) => row);
  }

  nextWrite = (actor, signal) => once(this.news, actor.businessId, { signal }).catch(() => {});

  seen(actor, refs) {
    const store = this.recordsOf(actor);
    const ofSeenKinds = refs.filter(({ kind }) => sightOf(actor, kind));
    return Promise.all(
      ofSeenKinds.map(async ({ kind, id }) => ({
        kind,
        id,
        row: await present(store, actor, kind, store.get(kind, id)),
      })),
    );
  }
}
