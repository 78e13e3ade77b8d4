import { officeStaff } from '../access/roles';
import * as field from '../core/fields';
import { refuseField } from '../core/refusal';
import { queueMail } from '../messages/mail';
import type { Context } from '../operations/context';
import { byId, operation } from '../operations/operation';
import type { Row } from '../records/collections';
import { say } from '../text/say';
import { addJobHistory } from './history';

export const MAX_STATUS_UPDATE_PHOTOS = 10;

async function checkPhotosBelongToJob(ctx: Context, fileIds: string[], jobId: string) {
  for (const fileId of fileIds) {
    const file = await ctx.related('files', fileId, 'fileIds');
    if (file.jobId !== jobId || !file.mime.startsWith('image/')) {
      refuseField('fileIds', 'jobs.notAJobPhoto');
    }
  }
}

export const sendStatusUpdate = operation({
  route: 'POST /jobs/:id/status-update',
  title: say('jobs.statusUpdate.send'),
  kind: 'jobs',
  roles: officeStaff,
  input: byId.extend({
    /** Defaults to the client's email address. */
    to: field.emailOrEmpty,
    message: field.requiredText(5000),
    fileIds: field.ids(MAX_STATUS_UPDATE_PHOTOS),
  }),
  async run(ctx, { id, to, message, fileIds }) {
    const job = await ctx.find('jobs', id);
    const client = await ctx.related('clients', job.clientId);
    await checkPhotosBelongToJob(ctx, fileIds, id);
    await queueMail(ctx, {
      kind: 'statusUpdate',
      parentKind: 'jobs',
      parentId: id,
      to: to || client.email || refuseField('to', 'common.needsEmail'),
      message,
      fileIds,
    });
    return id;
  },
});

/** Once the mail server has accepted the update, adds it to the job's history, which the client's includes. */
export async function recordStatusUpdateResult(ctx: Context, mail: Row<'mails'>): Promise<void> {
  if (mail.status === 'sent') {
    const photoCount = mail.fileIds.length;
    const textKey = photoCount > 0 ? 'jobs.statusUpdate.sentWithPhotos' : 'jobs.statusUpdate.sent';
    addJobHistory(
      ctx,
      mail.parentId,
      say(textKey, { to: mail.to, message: mail.message, photoCount }),
    );
  }
}
