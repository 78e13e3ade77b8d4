import { chunk, compact } from 'es-toolkit';
import { z } from 'zod';
import { parse } from '@jobwren/domain/core/parse';
import { Refusal } from '@jobwren/domain/core/refusal';
import {
  getFieldLabelKey,
  SAMPLE_COUNT,
  type ImportField,
  type ImportResult,
} from '@jobwren/domain/imports/imports';
import { derivedId } from '@jobwren/domain/operations/context';
import type { Row } from '@jobwren/domain/records/collections';
import { getContactKeys } from '@jobwren/domain/sales/contact';
import { clients } from '@jobwren/domain/sales/records';
import { say } from '@jobwren/domain/text/say';
import type { Services } from '../services';
import { applyOverrides, refuseUnmappedField, suggestMapping } from './columnMapping';
import { collapseWhitespace } from './csvTable';
import type { ImportRequest } from './importRequest';
import {
  readMappedRows,
  refuseWithoutValidRows,
  type RowValues,
  type SkipReason,
} from './mappedRows';

export const MAX_CLIENT_ROWS = 20_000;
// Each batch holds the business lock once, so other users' writes commit in between.
const INSERT_BATCH_SIZE = 250;
const NAME_FIELDS = ['name', 'contactName', 'firstName', 'lastName'] as const;

const clientSchema = z
  .object(clients.editable)
  .pick({ name: true, contactName: true, email: true, phone: true, address: true });
type ClientValues = z.output<typeof clientSchema>;

const joinWords = (...parts: (string | undefined)[]) =>
  collapseWhitespace(compact(parts).join(' '));

function buildClientValues(values: RowValues): ClientValues {
  const [name = '', ...otherNames] = compact([
    joinWords(values.name),
    joinWords(values.contactName),
    joinWords(values.firstName, values.lastName),
  ]);
  const locality = joinWords(values.city, values.region, values.postcode);
  const { email = '' } = values;
  return {
    name,
    contactName: otherNames.find(otherName => otherName !== name) ?? '',
    // The first address of a cell such as "Sam <sam@example.com>; accounts@example.com".
    email: email.split(/[,;<>\n]|mailto:/).find(part => part.includes('@')) ?? email,
    phone: joinWords(values.mobile || values.phone).replace(/^'/, ''),
    address: compact([values.address, values.addressLine2, locality]).join(', '),
  };
}

function explainInvalidClient(error: unknown): SkipReason {
  const fieldError = error instanceof Refusal && error.problem.errors[0];
  if (!fieldError) {
    throw error;
  }
  const field = say(getFieldLabelKey(fieldError.field as ImportField));
  return { key: 'imports.row.invalidField', values: { field, detail: fieldError.detail } };
}

/** Two clients are the same if they share one of these keys. */
function getIdentityKeys(client: ClientValues): string[] {
  const contactKeys = getContactKeys(client);
  const details = contactKeys.length > 0 ? contactKeys : [client.address];
  return details.map(detail => `${client.name}/${detail}`.toLowerCase());
}

/** Deterministic, so that concurrent or repeated imports of one row write one record. */
const deriveClientId = (client: ClientValues) =>
  derivedId('imported client', ...getIdentityKeys(client));

function excludeExisting(candidates: Map<string, ClientValues>, existing: Row<'clients'>[]) {
  const existingKeys = new Set(existing.flatMap(client => [client.id, ...getIdentityKeys(client)]));
  return [...candidates].filter(
    ([id, client]) => ![id, ...getIdentityKeys(client)].some(key => existingKeys.has(key)),
  );
}

export async function importClients(
  { ledger }: Services,
  { actor, table, columns, preview, reportProgress }: ImportRequest,
): Promise<ImportResult> {
  const { headers } = table;
  const mapping = applyOverrides('clients', headers, suggestMapping('clients', headers), columns);
  if (!NAME_FIELDS.some(field => mapping[field])) {
    refuseUnmappedField('clients', 'name', headers);
  }

  const clientsById = new Map<string, ClientValues>();
  const { errors, errorCount } = await readMappedRows(table, mapping, MAX_CLIENT_ROWS, values => {
    try {
      const client = parse(clientSchema, buildClientValues(values));
      const id = deriveClientId(client);
      clientsById.set(id, clientsById.get(id) ?? client);
    } catch (error) {
      const hasName = NAME_FIELDS.some(field => values[field]);
      return hasName ? explainInvalidClient(error) : { key: 'imports.row.noName' };
    }
  });
  if (clientsById.size === 0) {
    refuseWithoutValidRows(errors);
  }

  const newClients = excludeExisting(clientsById, await ledger.recordsOf(actor).list('clients'));
  const batches = preview ? [] : chunk(newClients, INSERT_BATCH_SIZE);
  for (const [batchIndex, batch] of batches.entries()) {
    await ledger.write(actor, ctx => {
      batch.forEach(([id, client]) => ctx.insert('clients', { ...client, id }));
    });
    reportProgress((batchIndex + 1) / batches.length);
  }
  return {
    imported: newClients.length,
    added: newClients.length,
    changed: 0,
    unchanged: clientsById.size - newClients.length,
    dropped: 0,
    errorCount,
    errors,
    samples: [...clientsById.values()].slice(0, SAMPLE_COUNT),
  };
}
