import { say } from '@jobwren/domain/text/say';
import { needed, type Letter, type Writing } from '../mail/letter';
import { issueCode } from './codes';

// A code is made as its letter is written, so that it never rests in a queue or a record.
async function codeFor({ mail, records, services }: Writing, life: string) {
  const user = await needed(records, 'users', mail.parentId);
  return issueCode(services.db, services.settings.JWT_SECRET, { ...user, email: mail.to }, life);
}

export const inviteLetter: Letter = {
  async write(writing) {
    const business = writing.business.name;
    const address = writing.services.settings.PUBLIC_URL;
    return {
      subject: say('auth.inviteSubject', { business }),
      paragraphs: [
        say('auth.inviteBody', { business }),
        address ? say('auth.serverAddress', { address }) : '',
      ],
      code: await codeFor(writing, '7 days'),
    };
  },
};

export const resetLetter: Letter = {
  write: async writing => ({
    subject: say('auth.resetSubject'),
    paragraphs: [say('auth.resetBody')],
    code: await codeFor(writing, '30 minutes'),
  }),
};
