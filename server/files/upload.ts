import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { omit } from 'es-toolkit';
import type { Request, Response } from 'express';
import type { Knex } from 'knex';
import type { Actor } from '@jobwren/domain/access/roles';
import { refuse } from '@jobwren/domain/core/refusal';
import { addFile } from '@jobwren/domain/files/addFile';
import { isPhoto } from '@jobwren/domain/files/fileTypes';
import { nameOf, type Context } from '@jobwren/domain/operations/context';
import type { Services } from '../services';
import { processPhoto } from './images';
import { readMultipart } from './multipart';
import { createStagingDirectory, moveToStorage, removeDirectory, THUMBNAIL_NAME } from './storage';

async function stageUpload(request: Request, response: Response, directory: string) {
  const { input, path, size } = await readMultipart(request, response, directory);
  if (!isPhoto(input)) {
    return { input, size };
  }
  const { mime, thumbnail } = await processPhoto(path);
  await writeFile(join(directory, THUMBNAIL_NAME), thumbnail, { flush: true });
  return { input: { ...input, mime }, size };
}

/** Returns the record of an earlier attempt with this `id`. A retry never undoes a deletion. */
async function findEarlierUpload(ctx: Context, trx: Knex, id: string) {
  const where = { business_id: ctx.actor.businessId, kind: 'files', id };
  if (await trx('deletions').where(where).first('id')) {
    refuse(410, 'files.deleted');
  }
  const file = await ctx.records.get('files', id);
  return file?.uploaderId === ctx.actor.id ? file : undefined;
}

/** Stores an upload and returns its record. The business is locked only for the final rename. */
export async function receiveUpload(
  { settings, ledger }: Services,
  actor: Actor,
  request: Request,
  response: Response,
) {
  const stagingDirectory = await createStagingDirectory(settings);
  try {
    const { input, size } = await stageUpload(request, response, stagingDirectory);
    const file = await ledger.write(actor, async (ctx, trx) => {
      const earlierUpload = input.id && (await findEarlierUpload(ctx, trx, input.id));
      if (earlierUpload) {
        return earlierUpload;
      }
      const added = await addFile(ctx, input, size);
      await moveToStorage(settings, stagingDirectory, added);
      return added;
    });
    return omit(file, ['stamps']);
  } finally {
    await removeDirectory(stagingDirectory);
  }
}

/** Deletes the actor's upload `id`. One that has not arrived gets a 404, and is refused if it does. */
export async function cancelUpload({ ledger }: Services, actor: Actor, id: string): Promise<void> {
  const wasDeleted = await ledger.write(actor, async (ctx, trx) => {
    const file = await ctx.records.get('files', id);
    if (file?.uploaderId === actor.id) {
      ctx.records.remove('files', id);
      return true;
    }
    if (!file) {
      // `findEarlierUpload` reads this row. Version 0 precedes every cursor, so no phone receives it.
      await trx('deletions')
        .insert({ business_id: actor.businessId, version: 0, kind: 'files', id })
        .onConflict()
        .ignore();
    }
    return false;
  });
  if (!wasDeleted) {
    refuse(404, 'common.notFound', nameOf('files'));
  }
}
