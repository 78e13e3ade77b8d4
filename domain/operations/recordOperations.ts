import { mapValues } from 'es-toolkit';
import { z } from 'zod';
import type { Role } from '../access/roles';
import * as field from '../core/fields';
import {
  collections,
  fieldOf,
  type Creation,
  type Edits,
  type Kind,
  type Row,
} from '../records/collections';
import { say } from '../text/say';
import { nameOf, type Context } from './context';
import { resolveEdits } from './lastWriteWins';
import { byId, operation } from './operation';
import { checkReferences } from './references';

type Awaitable<T> = T | Promise<T>;
type Shape = Record<string, z.ZodType>;

export interface Saving<K extends Kind> {
  /** The record with the new values in it. */
  row: Row<K>;
  /** Missing on a new record. */
  before?: Row<K>;
  /** The fields that this write sets. */
  given: Partial<Row<K>>;
}

interface Rules<K extends Kind> {
  roles: readonly Role[];
  /** Defaults that depend on the business or the user. */
  defaults?: { [F in keyof Row<K>]?: (ctx: Context, given: Row<K>) => Awaitable<Row<K>[F]> };
  /** Checks a new or edited record, and returns it with its derived fields set. */
  prepare?(ctx: Context, saving: Saving<K>): Awaitable<Row<K>>;
  /** Refuses a deletion, or clears away what hangs on the record. */
  removing?(ctx: Context, row: Row<K>): Awaitable<void>;
}

/** Makes a field optional without its default, so that "left out" stays apart from "set". */
const mayBeLeftOut = (schema: z.ZodType) =>
  z.optional(schema instanceof z.ZodDefault ? schema.unwrap() : schema);

const typed = <T>(shape: Shape) => z.strictObject(shape) as unknown as z.ZodType<T, T>;

const editsShape = (kind: Kind) => mapValues(collections[kind].editable as Shape, mayBeLeftOut);

export const editsSchema = <K extends Kind>(kind: K) => typed<Edits<K>>(editsShape(kind));

/** The ordinary create, edit and delete of a kind of record, from its schema and its rules. */
export function recordOperations<K extends Kind>(kind: K, rules: Rules<K>) {
  const { path, fixed, editable } = collections[kind];
  const { roles, defaults = {} } = rules;
  const creationShape = mapValues({ ...fixed, ...editable } as Shape, (schema, name) =>
    name in defaults || schema instanceof z.ZodDefault ? mayBeLeftOut(schema) : schema,
  );

  async function save(ctx: Context, saving: Saving<K>) {
    await checkReferences(ctx, saving.given);
    const row: Row<K> = rules.prepare ? await rules.prepare(ctx, saving) : saving.row;
    return ctx.update(kind, row, {}).id;
  }

  const create = operation({
    route: `POST ${path}`,
    title: say('common.add', nameOf(kind)),
    kind,
    roles,
    creates: true,
    input: typed<Creation<K>>({ ...creationShape, id: field.id.optional() }),
    async run(ctx, input) {
      const given = Object.fromEntries(
        Object.entries(input).filter(([, value]) => value !== undefined),
      ) as Partial<Row<K>>;
      const row = ctx.build(kind, { ...given, id: await ctx.unusedId(kind, input.id) });
      for (const [name, fill] of Object.entries<(ctx: Context, given: Row<K>) => unknown>(
        defaults,
      )) {
        if (fieldOf(given, name) === undefined) {
          Object.assign(row, { [name]: await fill(ctx, row) });
        }
      }
      return save(ctx, { row, given });
    },
  });

  const update = operation({
    route: `PATCH ${path}/:id`,
    title: say('common.edit', nameOf(kind)),
    kind,
    roles,
    input: typed<Edits<K> & { id: string }>({ ...editsShape(kind), id: field.id }),
    async run(ctx, { id, ...edits }) {
      const before: Row<K> = await ctx.find(kind, id);
      const { standing, stamps } = await resolveEdits(
        ctx,
        kind,
        before,
        edits as unknown as Edits<K>,
      );
      return save(ctx, {
        row: { ...before, ...standing, stamps },
        before,
        given: standing as Partial<Row<K>>,
      });
    },
  });

  const remove = operation({
    route: `DELETE ${path}/:id`,
    title: say('common.remove', nameOf(kind)),
    kind,
    roles,
    input: byId,
    async run(ctx, { id }) {
      const row: Row<K> = await ctx.find(kind, id);
      await rules.removing?.(ctx, row);
      ctx.records.remove(kind, id);
      return id;
    },
  });

  return { create, update, remove };
}
