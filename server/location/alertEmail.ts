import { addHistory } from '@jobwren/domain/messages/history';
import { say } from '@jobwren/domain/text/say';
import { needed, type Letter } from '../mail/letter';

/** The mail's sender is the worker, and its `message` lists the tasks. */
export const clientAlertEmail: Letter = {
  async write({ mail, business, records }) {
    const job = await needed(records, 'jobs', mail.parentId);
    const client = await needed(records, 'clients', job.clientId);
    const worker = await needed(records, 'users', mail.senderId);
    const values = {
      business: business.name,
      name: client.contactName || client.name,
      worker: worker.name,
      job: job.title,
      tasks: mail.message,
    };
    return {
      subject: say('location.alertSubject', values),
      paragraphs: [
        say('common.document.greeting', values),
        say('location.alertBody', values),
        say('location.alertTasks', values),
      ],
    };
  },

  async recordResult(ctx, mail) {
    const worker = await ctx.related('users', mail.senderId);
    const textKey = mail.status === 'sent' ? 'location.alertSent' : 'location.alertFailed';
    addHistory(ctx, {
      parentType: 'job',
      parentId: mail.parentId,
      kind: 'status',
      text: say(textKey, { to: mail.to, worker: worker.name }),
    });
  },
};
