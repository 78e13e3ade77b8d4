import nodemailer from 'nodemailer';
import addressparser from 'nodemailer/lib/addressparser';
import type { Row } from '@jobwren/domain/records/collections';
import type { Settings } from '../settings';
import { layOut, type Content } from './layout';

export function createPostbox({ SMTP_URL, MAIL_FROM }: Settings) {
  // Nodemailer reads transport options from the URL's query. Its default timeouts reach 10 minutes.
  const smtpUrl = new URL(SMTP_URL);
  smtpUrl.searchParams.set('connectionTimeout', '30000');
  smtpUrl.searchParams.set('socketTimeout', '120000');
  const transport = nodemailer.createTransport(smtpUrl.href, {
    disableFileAccess: true,
    disableUrlAccess: true,
  });
  const address = addressparser(MAIL_FROM, { flatten: true })[0]?.address ?? MAIL_FROM;

  return {
    /** Sends in the business's name from the server's address. Replies go to the business. */
    async send(mail: Row<'mails'>, business: Row<'business'>, content: Content): Promise<void> {
      await transport.sendMail({
        from: { name: business.name, address },
        replyTo: business.email || undefined,
        to: { name: '', address: mail.to },
        // The same on every try, so that a mailbox can drop a repeat.
        messageId: `<${mail.id}@${address.split('@')[1]}>`,
        subject: content.subject,
        attachments: content.attachments,
        ...layOut(content, business),
      });
    },
  };
}

export type Postbox = ReturnType<typeof createPostbox>;
