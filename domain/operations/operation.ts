import { z } from 'zod';
import type { Role } from '../access/roles';
import * as field from '../core/fields';
import type { Kind } from '../records/collections';
import type { Context } from './context';

/** One thing that a user can do. The phone runs it over its copy, the server over PostgreSQL. */
export interface Operation<Input = unknown, Parsed = unknown> {
  /** Its REST route, which also names it in a phone's queue. Path parameters join the input. */
  route: `${'POST' | 'PATCH' | 'DELETE'} ${string}`;
  title: string;
  /** The kind of record that it answers with. */
  kind: Kind;
  roles: readonly Role[];
  input: z.ZodType<Parsed, Input>;
  /** It makes the record that it answers with. */
  creates?: boolean;
  /** It sends, issues, orders or converts a document, so it waits for that document's earlier edits. */
  seals?: boolean;
  /** Returns the id of the record to answer with. */
  run(ctx: Context, input: Parsed): Promise<string>;
}

export const operation = <Input, Parsed>(definition: Operation<Input, Parsed>) => definition;

export const byId = z.strictObject({ id: field.id });
