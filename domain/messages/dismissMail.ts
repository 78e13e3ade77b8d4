import { officeStaff } from '../access/roles';
import { byId, operation } from '../operations/operation';
import { say } from '../text/say';

/** Removes a failed mail from the dashboard. Its document still shows the failure. */
export const dismissFailedMail = operation({
  route: 'POST /mails/:id/dismiss',
  title: say('jobs.dismissFailedMail'),
  kind: 'mails',
  roles: officeStaff,
  input: byId,
  async run(ctx, { id }) {
    const mail = await ctx.find('mails', id);
    if (mail.status === 'failed') {
      ctx.update('mails', mail, { status: 'superseded' });
    }
    return id;
  },
});
