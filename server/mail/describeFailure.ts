import { say } from '@jobwren/domain/text/say';

/** `code` and `response` are set by nodemailer. `response` is the SMTP server's reply. */
type MailError = Error & { code?: string; response?: string };

const CONNECTION_ERROR_CODES = ['ECONNECTION', 'EDNS', 'ESOCKET', 'ETIMEDOUT'];

/** The cause of a failed mail, as it is shown to the sender. */
export function describeFailure({ code = '', response, message }: MailError): string {
  if (CONNECTION_ERROR_CODES.includes(code)) {
    return say('common.mailServerUnreachable');
  }
  return code === 'EENVELOPE' && response
    ? say('common.mailAddressRefused', { response })
    : message;
}
