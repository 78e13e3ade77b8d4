import { compact } from 'es-toolkit';
import { z } from 'zod';
import * as field from '../core/fields';
import { refuseField } from '../core/refusal';
import type { Context } from '../operations/context';
import type { Row } from '../records/collections';
import { normalizeMime } from './fileTypes';
import { checkFileSize } from './limits';
import { files } from './records';

export const fileInput = z.object({
  ...files.fixed,
  ...files.editable,
  id: field.id.optional(),
  mime: files.fixed.mime.overwrite(normalizeMime),
  takenAt: field.optional(field.instant),
});
export type FileInput = z.output<typeof fileInput>;

async function checkJobAccess(ctx: Context, jobId: string): Promise<void> {
  const job = await ctx.related('jobs', jobId, 'jobId');
  // A photo taken offline can arrive after its author was reassigned.
  if (!job.pastCrewIds.includes(ctx.actor.id)) {
    await ctx.find('jobs', jobId, 'jobId');
  }
}

async function checkParent(ctx: Context, input: FileInput): Promise<void> {
  const { jobId, leadId, quoteId, workRecordId } = input;
  if (compact([jobId, leadId, quoteId]).length !== 1) {
    refuseField('jobId', 'files.needsOneParent');
  }
  if (jobId) {
    await checkJobAccess(ctx, jobId);
  }
  if (leadId) {
    await ctx.find('leads', leadId, 'leadId');
  }
  if (quoteId) {
    await ctx.find('quotes', quoteId, 'quoteId');
  }
  const workRecord = await ctx.records.get('workRecords', workRecordId);
  if ((workRecordId && !jobId) || (workRecord && workRecord.jobId !== jobId)) {
    refuseField('workRecordId', 'files.workRecordOfOtherJob');
  }
}

/**
 * Inserts the record of a file of `size` bytes. This is not a catalogued operation, because a
 * record must never reach the server without its content.
 */
export async function addFile(ctx: Context, input: FileInput, size: number): Promise<Row<'files'>> {
  checkFileSize(size);
  await checkParent(ctx, input);
  const id = await ctx.unusedId('files', input.id);
  return ctx.insert('files', {
    ...input,
    id,
    size,
    takenAt: input.takenAt ?? ctx.at,
    path: getStoragePath({ businessId: ctx.actor.businessId, id }),
    uploaderId: ctx.actor.id,
    uploadState: ctx.server ? 'done' : 'pending',
  });
}

export const getStoragePath = (file: { businessId: string; id: string }) =>
  `${file.businessId}/${file.id}`;
