import { join } from 'node:path';
import { everyone, type Actor } from '@jobwren/domain/access/roles';
import { refuse } from '@jobwren/domain/core/refusal';
import { isPhoto } from '@jobwren/domain/files/fileTypes';
import { MAX_FILE_MEGABYTES } from '@jobwren/domain/files/limits';
import { files } from '@jobwren/domain/files/records';
import { byId } from '@jobwren/domain/operations/operation';
import { route, type Route } from '../http/route';
import { findVisible } from '../records/routes';
import type { Services } from '../services';
import { sendDownload } from './download';
import { getFileDirectory, ORIGINAL_NAME, THUMBNAIL_NAME } from './storage';
import { cancelUpload, receiveUpload } from './upload';

export function createFileRoutes(services: Services): Route[] {
  const { ledger, settings } = services;
  const findFile = (actor: Actor, id: string) =>
    findVisible(ledger.recordsOf(actor), actor, 'files', id);

  return [
    route({
      route: 'POST /files',
      title: `Upload up to ${MAX_FILE_MEGABYTES} MB as multipart: file, and the fields of its record`,
      roles: everyone,
      status: 201,
      output: files.schema,
      handle: ({ actor, request, response }) => receiveUpload(services, actor, request, response),
    }),
    route({
      route: 'DELETE /files/:id/upload',
      title: 'Cancel one of the caller’s own uploads, whether or not it has arrived',
      roles: everyone,
      status: 204,
      input: byId,
      async handle({ actor, input }) {
        await cancelUpload(services, actor, input.id);
        return {};
      },
    }),
    route({
      route: 'GET /files/:id',
      title: 'The content of a file, as it was uploaded',
      roles: everyone,
      input: byId,
      async handle({ actor, input, response }) {
        const file = await findFile(actor, input.id);
        await sendDownload(response, join(getFileDirectory(settings, file), ORIGINAL_NAME), file);
      },
    }),
    route({
      route: 'GET /files/:id/thumbnail',
      title: 'The thumbnail of a photo, as an upright JPEG',
      roles: everyone,
      input: byId,
      async handle({ actor, input, response }) {
        const file = await findFile(actor, input.id);
        if (!isPhoto(file)) {
          refuse(404, 'files.noThumbnail');
        }
        const path = join(getFileDirectory(settings, file), THUMBNAIL_NAME);
        await sendDownload(response, path, { name: file.name, mime: 'image/jpeg' });
      },
    }),
  ];
}
