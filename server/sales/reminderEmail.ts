import { compact } from 'es-toolkit';
import { buildReminderMessage, recordReminderEmail } from '@jobwren/domain/sales/reminders';
import { formatsFor } from '@jobwren/domain/text/format';
import { say } from '@jobwren/domain/text/say';
import { needed, type Letter } from '../mail/letter';

export const reminderEmail: Letter = {
  async write({ mail, business, records }) {
    const reminder = await needed(records, 'reminders', mail.id);
    const lead = await needed(records, 'leads', reminder.leadId);
    const recipient = await needed(records, 'users', reminder.userId);
    const { money, dayAndTime } = formatsFor(business);
    return {
      subject: buildReminderMessage(lead).title,
      paragraphs: [
        say('common.document.greeting', { name: recipient.name }),
        say('sales.reminder.emailBody', { title: lead.title, time: dayAndTime(reminder.at) }),
        compact([lead.contactName, lead.phone, lead.email, lead.address]).join('\n'),
        say('sales.reminder.emailSummary', {
          stage: say(`sales.stages.${lead.stage}`),
          value: money(lead.value),
        }),
        say('sales.reminder.emailHint'),
      ],
    };
  },
  recordResult: recordReminderEmail,
  // Nobody is present to retry by hand. With exponential backoff, 10 attempts span about 3.5 hours.
  attempts: 10,
};
