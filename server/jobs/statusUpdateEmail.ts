import { recordStatusUpdateResult } from '@jobwren/domain/jobs/statusUpdates';
import { say } from '@jobwren/domain/text/say';
import { readPhoto } from '../files/storage';
import { needed, type Letter, type Writing } from '../mail/letter';

async function readPhotoAttachments({ mail, records, services }: Writing) {
  const attachments = [];
  for (const [index, fileId] of mail.fileIds.entries()) {
    attachments.push({
      filename: `photo-${index + 1}.jpg`,
      content: await readPhoto(services.settings, await needed(records, 'files', fileId)),
      contentType: 'image/jpeg',
    });
  }
  return attachments;
}

export const statusUpdateEmail: Letter = {
  async write(writing) {
    const { mail, business, records } = writing;
    const job = await needed(records, 'jobs', mail.parentId);
    const client = await needed(records, 'clients', job.clientId);
    return {
      subject: say('jobs.statusUpdate.subject', { title: job.title, business: business.name }),
      paragraphs: [
        say('common.document.greeting', { name: client.contactName || client.name }),
        mail.message,
        say('jobs.statusUpdate.reference', { number: job.number ?? '' }),
      ],
      attachments: await readPhotoAttachments(writing),
    };
  },
  recordResult: recordStatusUpdateResult,
};
