import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const createSmtpError = (responseCode, message) =>
  Object.assign(new Error(message), { responseCode });

/** A real SMTP server on loopback. It turns away the addresses in `refused`. */
export async function startMailbox() {
  const received = [];
  const refused = new Set();
  const events = new EventEmitter();
  let resumed = Promise.resolve();
  let isAvailable = true;
  const smtp = new SMTPServer({
    async onConnect(_session, done) {
      events.emit('connected');
      await resumed;
      done(isAvailable ? undefined : createSmtpError(421, 'Not available'));
    },
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, _session, done) =>
      done(refused.has(address) ? createSmtpError(550, 'No such mailbox') : undefined),
    async onData(stream, _session, done) {
      received.push(await simpleParser(stream));
      events.emit('received');
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  // A killed server process resets its connections, which `smtp` reports as errors.
  smtp.on('error', () => {});
  const to = address =>
    received.filter(mail => mail.to.value.some(each => each.address === address));

  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    received,
    refused,
    events,
    to,
    setAvailable(available) {
      isAvailable = available;
    },
    /** Delays the SMTP greeting until the returned function is called. */
    pause() {
      let resume;
      resumed = new Promise(resolve => (resume = resolve));
      return resume;
    },
    /** Waits for the nth mail to an address. */
    async waitFor(address, nth = 1) {
      for (let waited = 0; to(address).length < nth; waited += 25) {
        if (waited > 30_000) {
          throw new Error(`Mail ${nth} to ${address} did not arrive`);
        }
        await sleep(25);
      }
      return to(address)[nth - 1];
    },
    stop: () => new Promise(resolve => smtp.close(resolve)),
  };
}

export const codeIn = mail => mail.text.match(/^[A-Z2-9]{4}-[A-Z2-9]{4}$/m)[0];
