import type { Knex } from 'knex';
import { present, sightOf } from '@jobwren/domain/access/present';
import type { Actor } from '@jobwren/domain/access/roles';
import { kinds, type Change, type Kind } from '@jobwren/domain/records/collections';
import { SqlSource } from '../db/sqlSource';
import { selectRows } from '../db/tables';

/** Reads rows for one user's phone, within one consistent view of the database. */
export class Reader {
  readonly kinds: Kind[];
  private readonly records: SqlSource;

  constructor(
    readonly db: Knex,
    readonly actor: Actor,
  ) {
    this.kinds = kinds.filter(kind => sightOf(actor, kind));
    this.records = new SqlSource(db, actor.businessId);
  }

  select(kind: Kind): Knex.QueryBuilder {
    return selectRows(
      this.db,
      this.actor.businessId,
      kind,
      sightOf(this.actor, kind)?.where?.(this.actor),
    );
  }

  /** Each row of a query as this user sees it, which is null where they do not. */
  async read(kind: Kind, query: Knex.QueryBuilder): Promise<Change[]> {
    const rows = await this.records.read(kind, query);
    return Promise.all(
      rows.map(async row => ({
        kind,
        id: row.id,
        row: await present(this.records, this.actor, kind, row),
      })),
    );
  }

  async families(rootIds: string[]): Promise<Change[]> {
    const changes: Change[][] = [];
    for (const kind of rootIds.length > 0 ? this.kinds : []) {
      changes.push(
        await this.read(kind, this.select(kind).whereRaw('root_id = any(?)', [rootIds])),
      );
    }
    return changes.flat().filter(change => change.row);
  }
}
