import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const KEPT = 20_000;

/** A real SMTP server on a free loopback port, which keeps what it gets in memory. */
export async function startMailCatcher(port = 0) {
  const caught = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject, text }) => {
        for (const { address } of envelope.rcptTo)
          caught.push({ to: address.toLowerCase(), subject, text });
        caught.splice(0, caught.length - KEPT);
        done();
      }, done);
    },
  });
  // A sender that hangs up is its own problem.
  smtp.on('error', () => {});
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    /** Newest first. */
    mailTo: (to) => caught.filter((mail) => !to || mail.to === to.trim().toLowerCase()).reverse(),
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
