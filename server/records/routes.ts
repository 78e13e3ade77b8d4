import { z } from 'zod';
import { present } from '@jobwren/domain/access/present';
import { roles as allRoles, type Actor } from '@jobwren/domain/access/roles';
import { sights } from '@jobwren/domain/access/sights';
import { refuse } from '@jobwren/domain/core/refusal';
import { operations } from '@jobwren/domain/operations/catalogue';
import { nameOf } from '@jobwren/domain/operations/context';
import { byId } from '@jobwren/domain/operations/operation';
import { collections, kinds, type Change, type Kind } from '@jobwren/domain/records/collections';
import { familyKinds, rootKinds, rootOf } from '@jobwren/domain/records/families';
import type { Source } from '@jobwren/domain/records/source';
import { route, type Route } from '../http/route';
import type { Ledger } from '../sync/ledger';
import { listInput, listRecords } from './listing';
import { writeRoute } from './writeRoutes';

/** A record as the actor may see it, or a 404. */
export async function findVisible<K extends Kind>(
  records: Source,
  actor: Actor,
  kind: K,
  id: string,
) {
  const visible = await present(records, actor, kind, await records.get(kind, id));
  return visible ?? refuse(404, 'common.notFound', nameOf(kind));
}

const familyInput = byId.extend({
  /** Comma-separated. Limits the other members to these kinds. */
  kinds: z
    .string()
    .transform(text => text.split(','))
    .pipe(z.array(z.enum(familyKinds)))
    .optional(),
});

/** The record `id`, followed by the members of its family. */
async function readFamily(
  ledger: Ledger,
  actor: Actor,
  kind: Kind,
  { id, kinds: memberKinds = familyKinds }: z.output<typeof familyInput>,
): Promise<Change[]> {
  // A root's id is its family's, so it needs no separate read.
  if (rootKinds.includes(kind)) {
    const members = await ledger.family(actor, id, [kind, ...memberKinds]);
    const isVisible = members.some(member => member.kind === kind && member.id === id);
    return isVisible ? members : refuse(404, 'common.notFound', nameOf(kind));
  }
  const row = await findVisible(ledger.recordsOf(actor), actor, kind, id);
  return [{ kind, id, row }, ...(await ledger.family(actor, rootOf(kind, row) ?? id, memberKinds))];
}

const listReaderRoles = (kind: Kind) => allRoles.filter(role => sights[role][kind]);

export const createListRoute = (ledger: Ledger, kind: Kind, path: string) =>
  route({
    route: `GET ${path}`,
    title: `List or search each ${nameOf(kind).thing}, filtered by any field`,
    roles: listReaderRoles(kind),
    input: listInput,
    output: z.object({ items: z.array(collections[kind].schema), next: z.string().nullable() }),
    handle: ({ actor, input }) => listRecords(ledger, actor, kind, input),
  });

function readRoutes(ledger: Ledger, kind: Kind): Route[] {
  const { path, schema: output } = collections[kind];
  const { thing } = nameOf(kind);
  const roles = listReaderRoles(kind);
  const find = (actor: Actor, id: string) => findVisible(ledger.recordsOf(actor), actor, kind, id);
  if (kind === 'business') {
    return [
      route({
        route: `GET ${path}`,
        title: 'The business',
        roles,
        output,
        handle: ({ actor }) => find(actor, actor.businessId),
      }),
    ];
  }
  return [
    createListRoute(ledger, kind, path),
    route({
      route: `GET ${path}/:id`,
      title: `One ${thing}`,
      roles,
      input: byId,
      output,
      handle: ({ actor, input }) => find(actor, input.id),
    }),
    route({
      route: `GET ${path}/:id/family`,
      title: `One ${thing}, with all that belongs to the same lead, quote or job`,
      roles,
      input: familyInput,
      handle: async ({ actor, input }) => ({
        changes: await readFamily(ledger, actor, kind, input),
      }),
    }),
  ];
}

export const recordRoutes = (ledger: Ledger): Route[] => [
  ...operations.map(operation => writeRoute(ledger, operation)),
  // That route serves the file's content instead, from server/files.
  ...kinds
    .flatMap(kind => readRoutes(ledger, kind))
    .filter(read => read.route !== 'GET /files/:id'),
];
