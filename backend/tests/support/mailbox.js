import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that keeps what it is sent. */
export async function openMailbox() {
  const mailbox = {
    letters: [],
    isRefusing: false,
    to: (address) => mailbox.letters.filter((letter) => letter.recipients.includes(address)),
    codeFor: (address) => mailbox.to(address).findLast((letter) => letter.code)?.code,
  };

  const server = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    closeTimeout: 100,
    onRcptTo: ({ address }, _session, done) =>
      done(mailbox.isRefusing ? new Error(`No mailbox for ${address}`) : undefined),
    async onData(stream, { envelope }, done) {
      const { subject, text } = await simpleParser(stream);
      const recipients = envelope.rcptTo.map(({ address }) => address);
      mailbox.letters.push({ recipients, subject, text, code: /code is (\d+)/.exec(text)?.[1] });
      done();
    },
  });
  server.listen(0, '127.0.0.1');
  await once(server.server, 'listening');

  return Object.assign(mailbox, {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    close: () => new Promise((resolve) => server.close(resolve)),
  });
}
