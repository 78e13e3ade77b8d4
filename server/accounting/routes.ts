import type { Knex } from 'knex';
import { z } from 'zod';
import { officeStaff, type Actor } from '@jobwren/domain/access/roles';
import { splitIntoFiles } from '@jobwren/domain/accounting/exportFiles';
import { exportPlan, exportQuery } from '@jobwren/domain/accounting/exportPlan';
import { MAX_DOCUMENTS_PER_FILE } from '@jobwren/domain/accounting/layouts';
import { exportFormats, exportKinds, type ExportKind } from '@jobwren/domain/accounting/settings';
import * as field from '@jobwren/domain/core/fields';
import { refuse, refuseField } from '@jobwren/domain/core/refusal';
import { SqlSource } from '../db/sqlSource';
import { route } from '../http/route';
import { needed } from '../mail/letter';
import type { Services } from '../services';
import { loadExportDocuments, selectExportable, type ExportScope } from './documents';
import { buildExportPlan, loadExportFiles, renderExportFile } from './exports';
import { setExportMarks } from './marks';
import { createExportSettingsRoutes } from './settings';

function createKindRoutes({ db }: Services, kind: ExportKind) {
  const format = z
    .enum(kind === 'invoices' ? exportFormats : (['plain'] as const))
    .default('plain');
  const queryInput = exportQuery.safeExtend({ format });
  const ids = field.ids(MAX_DOCUMENTS_PER_FILE);

  async function createScope(connection: Knex, { businessId }: Actor): Promise<ExportScope> {
    const records = new SqlSource(connection, businessId);
    return {
      db: connection,
      records,
      kind,
      business: await needed(records, 'business', businessId),
    };
  }

  /** Runs `read` on one snapshot, so that each document's lines agree with its totals. */
  const readSnapshot = <T>(actor: Actor, read: (scope: ExportScope) => Promise<T>) =>
    db.transaction(async trx => read(await createScope(trx, actor)), {
      isolationLevel: 'repeatable read',
      readOnly: true,
    });

  return [
    route({
      route: `GET /exports/${kind}`,
      title: `The files that an export of ${kind} consists of`,
      roles: officeStaff,
      input: queryInput,
      output: exportPlan,
      handle: ({ actor, input }) => readSnapshot(actor, scope => buildExportPlan(scope, input)),
    }),
    route({
      route: `GET /exports/${kind}.csv`,
      title: `One file of an export of ${kind}, as CSV`,
      roles: officeStaff,
      input: queryInput.safeExtend({ part: field.optional(field.whole(1, 100_000)) }),
      handle: ({ actor, input: { part, ...query }, response }) =>
        readSnapshot(actor, async scope => {
          const { files, omitted } = await loadExportFiles(scope, query);
          if (part ? part > Math.max(files.length, 1) : files.length > 1) {
            refuseField('part', 'invoices.export.needsPart', { fileCount: files.length });
          }
          if (query.id && omitted[0]) {
            refuse(422, 'invoices.export.needsManualEntry', { number: omitted[0].number });
          }
          const file = await renderExportFile(scope, query.format, files[(part ?? 1) - 1] ?? []);
          response.set('Omitted-Documents', String(omitted.length));
          response.attachment(file.fileName).send(file.csv);
        }),
    }),
    route({
      route: `POST /exports/${kind}.csv`,
      title: `Exactly the listed ${kind}, as one CSV file`,
      roles: officeStaff,
      input: z.strictObject({ format, ids }),
      handle: ({ actor, input, response }) =>
        readSnapshot(actor, async scope => {
          const query = selectExportable(scope).whereRaw('id = any(?)', [input.ids]);
          const { files } = splitIntoFiles(await loadExportDocuments(scope, query), input.format);
          if (files[0]?.length !== input.ids.length) {
            refuse(409, 'invoices.export.listChanged');
          }
          const file = await renderExportFile(scope, input.format, files[0]);
          response.attachment(file.fileName).send(file.csv);
        }),
    }),
    route({
      route: `POST /exports/${kind}/marks`,
      title: `Mark ${kind} as exported, or remove their marks`,
      roles: officeStaff,
      input: z.strictObject({ ids, exported: field.flag(true) }),
      async handle({ actor, input }) {
        await db.transaction(async trx =>
          setExportMarks(await createScope(trx, actor), input.ids, input.exported),
        );
        return input;
      },
    }),
  ];
}

export const createAccountingRoutes = (services: Services) => [
  ...createExportSettingsRoutes(services),
  ...exportKinds.flatMap(kind => createKindRoutes(services, kind)),
];
