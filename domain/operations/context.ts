import { v5 as uuidFromName } from 'uuid';
import { present } from '../access/present';
import type { Actor } from '../access/roles';
import { refuse, refuseField } from '../core/refusal';
import type { PriceItem } from '../purchasing/records';
import { withDefaults, type Kind, type NewRow, type Row } from '../records/collections';
import { Draft } from '../records/draft';
import type { Source } from '../records/source';
import { say } from '../text/say';

/** What only the server knows. On a phone there is none, and those results stay pending. */
export interface ServerKnowledge {
  /** The version that this batch is written with. */
  version: number;
  hasAccount(email: string): Promise<boolean>;
  findPrice(
    line: Pick<Row<'lineItems'>, 'priceItemId' | 'supplierId' | 'code'>,
  ): Promise<PriceItem | undefined>;
}

export interface Origin {
  actor: Actor;
  /** The phone that queued the write. A direct API call has none. */
  deviceId?: string;
  server?: ServerKnowledge;
}

export interface WriteHeader {
  id: string;
  updatedAt: string;
  /** The business's version that the writer had seen. */
  seenVersion?: number;
}

const NAMESPACE = '6f1d3c52-8a47-4b0e-9c35-d27e5b8a1f04';

/** An id on which every phone and the server agree, because it follows from its sources. */
export const derivedId = (...sources: string[]) => uuidFromName(sources.join('/'), NAMESPACE);

export const nameOf = (kind: Kind) => ({ thing: say(`common.things.${kind}`) });

/** What an operation works with: who writes, when, and a draft of the records. */
export class Context {
  readonly records: Draft;
  readonly actor: Actor;
  readonly deviceId?: string;
  readonly server?: ServerKnowledge;
  readonly write: WriteHeader;
  /** When the user did it, which can be days before the server hears. */
  readonly at: string;
  readonly version: number;
  private idsMade = new Map<Kind, number>();

  constructor(base: Source, origin: Origin, write: WriteHeader) {
    this.records = new Draft(base);
    this.actor = origin.actor;
    this.deviceId = origin.deviceId;
    this.server = origin.server;
    this.write = write;
    this.at = write.updatedAt;
    this.version = origin.server?.version ?? 0;
  }

  business(): Promise<Row<'business'>> {
    return this.related('business', this.actor.businessId);
  }

  /** A record that the user named. One out of their sight is refused like one that is gone. */
  async find<K extends Kind>(kind: K, id: string, field = 'id'): Promise<Row<K>> {
    const row = await this.related(kind, id, field);
    const visible = await present(this.records, this.actor, kind, row);
    return visible ? row : refuseField(field, 'common.notFound', nameOf(kind), 404);
  }

  /** A record that must exist, whether or not the user sees it. */
  async related<K extends Kind>(kind: K, id: string, field = 'id'): Promise<Row<K>> {
    return (
      (await this.records.get(kind, id)) ?? refuseField(field, 'common.notFound', nameOf(kind), 404)
    );
  }

  /** The id that the user chose for a new record, if it is free, or else a new one. */
  async unusedId(kind: Kind, chosen?: string): Promise<string> {
    if (chosen && (await this.records.get(kind, chosen))) {
      refuse(409, 'common.exists', nameOf(kind));
    }
    return chosen ?? this.newId(kind);
  }

  insert<K extends Kind>(kind: K, values: NewRow<K>): Row<K> {
    return this.records.put(kind, this.build(kind, values));
  }

  update<K extends Kind>(kind: K, row: Row<K>, values: Partial<Row<K>>): Row<K> {
    const updatedAt = this.at > row.updatedAt ? this.at : row.updatedAt;
    return this.records.put(kind, { ...row, ...values, updatedAt });
  }

  /** A whole new record, not yet stored. */
  build<K extends Kind>(kind: K, values: Partial<Row<K>>): Row<K> {
    return withDefaults(kind, {
      ...values,
      id: values.id ?? this.newId(kind),
      businessId: this.actor.businessId,
      version: this.version,
      stamps: {},
      createdAt: this.at,
      updatedAt: this.at,
    });
  }

  private newId(kind: Kind): string {
    const count = (this.idsMade.get(kind) ?? 0) + 1;
    this.idsMade.set(kind, count);
    return derivedId(this.write.id, kind, String(count));
  }
}
