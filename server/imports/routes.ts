import { compact, Semaphore } from 'es-toolkit';
import type { Request, Response } from 'express';
import { z } from 'zod';
import { officeStaff, type Actor } from '@jobwren/domain/access/roles';
import * as field from '@jobwren/domain/core/fields';
import { parse } from '@jobwren/domain/core/parse';
import {
  SAMPLE_COUNT,
  type ColumnMapping,
  type CsvUpload,
  type ImportKind,
  type ImportResult,
} from '@jobwren/domain/imports/imports';
import { byId } from '@jobwren/domain/operations/operation';
import { route, type Route } from '../http/route';
import { findSavedMapping } from '../purchasing/editions';
import { findVisible } from '../records/routes';
import type { Services } from '../services';
import { suggestMapping } from './columnMapping';
import { openCsvTable } from './csvTable';
import { CsvUploads } from './csvUploads';
import { importClients } from './importClients';
import { importPrices } from './importPrices';
import { buildOptionsSchema, type ImportRequest } from './importRequest';

// An import holds its whole file in memory, and one database connection.
const MAX_CONCURRENT_IMPORTS = 2;

const previewQuery = z.object({ preview: z.stringbool().default(false) });
const uploadReference = z.object({ uploadId: field.id.optional() });

interface HttpCall {
  actor: Actor;
  request: Request;
  response: Response;
}

export function createImportRoutes(services: Services): Route[] {
  const semaphore = new Semaphore(MAX_CONCURRENT_IMPORTS);
  const findSupplier = (actor: Actor, id: string) =>
    findVisible(services.ledger.recordsOf(actor), actor, 'suppliers', id);

  async function describeUpload(
    { actor, request, response }: HttpCall,
    kind: ImportKind,
    savedMapping?: ColumnMapping,
  ): Promise<CsvUpload> {
    const uploads = new CsvUploads(services, actor.businessId);
    const uploadId = await uploads.receiveFile(request, response);
    const { filePath } = await uploads.findUpload(uploadId);
    const { headers, sampleRows } = await openCsvTable(kind, filePath);
    return {
      uploadId,
      headers: headers.map((name, index) => ({
        name,
        samples: compact(sampleRows.map(cells => cells[index])).slice(0, SAMPLE_COUNT),
      })),
      columns: suggestMapping(kind, headers, savedMapping),
    };
  }

  /** The file is either a multipart `file` or the `uploadId` of an earlier upload. */
  async function runImport(
    { actor, request, response }: HttpCall,
    kind: ImportKind,
    importTable: (importRequest: ImportRequest) => Promise<ImportResult>,
  ): Promise<ImportResult> {
    const { preview } = parse(previewQuery, request.query);
    const uploads = new CsvUploads(services, actor.businessId);
    const earlierUploadId = parse(uploadReference, request.body ?? {}).uploadId;
    const uploadId = earlierUploadId ?? (await uploads.receiveFile(request, response));
    const { filePath } = await uploads.findUpload(uploadId);
    let isUploadNeeded = !!earlierUploadId;
    await semaphore.acquire();
    try {
      const result = await importTable({
        ...parse(buildOptionsSchema(kind), request.body),
        actor,
        preview,
        table: await openCsvTable(kind, filePath),
        reportProgress: uploads.createProgressReporter(uploadId),
      });
      isUploadNeeded &&= preview;
      return result;
    } finally {
      semaphore.release();
      if (!isUploadNeeded) {
        await uploads.deleteUpload(uploadId);
      }
    }
  }

  return [
    route({
      route: 'POST /suppliers/:id/price-list/upload',
      title: 'Store a price list (multipart `file`), and suggest its column mapping',
      roles: officeStaff,
      input: byId,
      async handle(call) {
        const supplier = await findSupplier(call.actor, call.input.id);
        return describeUpload(call, 'prices', await findSavedMapping(services.db, supplier));
      },
    }),
    route({
      route: 'POST /suppliers/:id/price-list',
      title:
        'Replace a price list from a multipart `file` or an `uploadId`; ?preview=true only checks',
      roles: officeStaff,
      input: buildOptionsSchema('prices').extend({ ...byId.shape, ...uploadReference.shape }),
      async handle(call) {
        const supplier = await findSupplier(call.actor, call.input.id);
        return runImport(call, 'prices', request => importPrices(services, supplier, request));
      },
    }),
    route({
      route: 'POST /clients/import/upload',
      title: 'Store a client list (multipart `file`), and suggest its column mapping',
      roles: officeStaff,
      handle: call => describeUpload(call, 'clients'),
    }),
    route({
      route: 'POST /clients/import',
      title: 'Add clients from a multipart `file` or an `uploadId`; ?preview=true only checks',
      roles: officeStaff,
      input: buildOptionsSchema('clients').extend(uploadReference.shape),
      handle: call => runImport(call, 'clients', request => importClients(services, request)),
    }),
    route({
      route: 'GET /uploads/:id/progress',
      title: 'The progress of the running preview or import of an upload, from 0 to 1',
      roles: officeStaff,
      input: byId,
      async handle({ actor, input }) {
        const { progress } = await new CsvUploads(services, actor.businessId).findUpload(input.id);
        return { progress };
      },
    }),
  ];
}
