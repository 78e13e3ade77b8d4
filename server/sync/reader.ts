import { present, sightOf } from '@jobwren/domain/access/present';
import type { Actor } from '@jobwren/domain/access/roles';
import { kinds, type Change, type Kind, type Row } from '@jobwren/domain/records/collections';
import { familyKinds } from '@jobwren/domain/records/families';
import type { SqlFragment } from '../db/selectBatcher';
import type { SqlSource } from '../db/sqlSource';
import { buildCondition } from '../db/tables';

/** Reads rows as one user may see them. */
export class Reader {
  readonly visibleKinds: Kind[];

  constructor(
    readonly records: SqlSource,
    readonly actor: Actor,
  ) {
    this.visibleKinds = kinds.filter(kind => sightOf(actor, kind));
  }

  /** The plain part of the actor's access rule, as SQL. */
  buildAccessCondition(kind: Kind): SqlFragment {
    return buildCondition(kind, [sightOf(this.actor, kind)?.where?.(this.actor) ?? {}]);
  }

  /** The rows that match `condition` and the plain part of the actor's access rule. */
  async selectChanges(kind: Kind, condition: SqlFragment): Promise<Change[]> {
    const access = this.buildAccessCondition(kind);
    const rows = await this.records.selectWhere(kind, {
      sql: `${access.sql} and ${condition.sql}`,
      bindings: [...access.bindings, ...condition.bindings],
    });
    return this.presentRows(kind, rows);
  }

  /** A change's `row` is null if the actor may not see it. */
  presentRows(kind: Kind, rows: Row[]): Promise<Change[]> {
    return Promise.all(
      rows.map(async row => ({
        kind,
        id: row.id,
        row: await present(this.records, this.actor, kind, row),
      })),
    );
  }

  /** Reads all kinds in one statement, so the members agree even outside a transaction. */
  async readFamilies(rootIds: string[], memberKinds = familyKinds): Promise<Change[]> {
    if (rootIds.length === 0) {
      return [];
    }
    const filters = rootIds.map(rootId => ({ rootId }));
    const changes = await Promise.all(
      this.visibleKinds
        .filter(kind => memberKinds.includes(kind))
        .map(kind => this.selectChanges(kind, buildCondition(kind, filters))),
    );
    return changes.flat().filter(change => change.row);
  }
}
