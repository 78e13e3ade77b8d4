import { v4 as uuid } from 'uuid';
import { parse } from '@jobwren/domain/core/parse';
import { addFile, fileInput } from '@jobwren/domain/files/addFile';
import { chooseFileLocation } from '@jobwren/domain/files/fileLocation';
import { fileWrites } from '@jobwren/domain/files/operations';
import type { FileParent } from '@jobwren/domain/files/parent';
import type { Coordinates } from '@jobwren/domain/location/coordinates';
import { Context } from '@jobwren/domain/operations/context';
import type { Edits, Row } from '@jobwren/domain/records/collections';
import type { LocalFile } from '../../device/files';
import { NotStored } from '../replica';
import type { FileDependencies } from './dependencies';

export interface AddFileOptions {
  parent: FileParent;
  fromCamera?: boolean;
  /** The position at the time of the call. The file is shown at once; only its upload waits. */
  location?: Promise<Coordinates | null>;
}

/** What a user does to files. Each action works offline, on queued and on uploaded files. */
export class FileActions {
  constructor(private readonly dependencies: FileDependencies) {}

  /** Validates a picked file, stores it durably and queues its upload. Resolves to its id. */
  async addFile(source: LocalFile, { parent, fromCamera, location }: AddFileOptions) {
    const { uploadQueue, fileCache } = this.dependencies;
    const { name, mime, size } = source;
    const input = parse(fileInput, { ...parent, id: uuid(), name, mime, fromCamera });
    const file = await addFile(this.createContext(), input, size);

    const releaseFile = uploadQueue.holdFile(file.id);
    try {
      // Content first: a kill in between leaves only an unreferenced file, which is evicted.
      await fileCache.importOriginal(file.id, source.uri);
      await uploadQueue.addUpload({ file });
    } catch (error) {
      releaseFile();
      throw new NotStored(`Cannot store file id=${file.id}: ${String(error)}`);
    }
    // If tagging fails, the file is uploaded without a location.
    this.tagFile(file, location).then(releaseFile, releaseFile);
    return file.id;
  }

  async updateFile(id: string, edits: Edits<'files'>): Promise<void> {
    const { uploadQueue, replica } = this.dependencies;
    const wasQueued = await uploadQueue.updateUpload(id, async upload => {
      const ctx = this.createContext();
      ctx.records.put('files', upload.file);
      await fileWrites.update.run(ctx, parse(fileWrites.update.input, { ...edits, id }));
      return { ...upload, file: await ctx.related('files', id), isEdited: true };
    });
    if (!wasQueued) {
      await replica.perform(fileWrites.update, { ...edits, id });
    }
  }

  async deleteFile(id: string): Promise<void> {
    const { uploadQueue, replica } = this.dependencies;
    const wasQueued = await uploadQueue.updateUpload(id, upload => ({
      ...upload,
      isDeleted: true,
    }));
    if (!wasQueued) {
      await replica.perform(fileWrites.remove, { id });
    }
  }

  /** Queues a refused file again, on the job `jobId` if one is given. */
  async retryUpload(id: string, jobId?: string): Promise<void> {
    const parent = jobId ? { jobId, leadId: null, quoteId: null, workRecordId: null } : {};
    await this.dependencies.uploadQueue.updateUpload(id, upload => ({
      ...upload,
      file: { ...upload.file, ...parent },
      problem: undefined,
    }));
  }

  private async tagFile(file: Row<'files'>, location: AddFileOptions['location']): Promise<void> {
    const { uploadQueue, replica } = this.dependencies;
    const position = await location;
    const tag = position && (await chooseFileLocation(replica.view, file, position));
    if (tag) {
      await uploadQueue.updateUpload(file.id, upload => ({
        ...upload,
        file: { ...upload.file, ...tag },
      }));
    }
  }

  private createContext(): Context {
    const { replica, phone } = this.dependencies;
    const actor = replica.view.get('users', phone.user.id) ?? phone.user;
    const updatedAt = new Date(phone.now()).toISOString();
    return new Context(
      replica.view,
      { actor, deviceId: phone.deviceId },
      { id: uuid(), updatedAt },
    );
  }
}
