import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const KEPT = 20_000;

/** A real SMTP server on a free loopback port, which keeps what it gets in memory. */
export async function startMailCatcher(port = 0) {
  const caught = [];
  const trouble = { down: false, unknownAddresses: new Set() };
  const refusal = (responseCode) => Object.assign(new Error('Refused'), { responseCode });
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, done) => done(trouble.down ? refusal(421) : null),
    onRcptTo: ({ address }, _session, done) =>
      done(trouble.unknownAddresses.has(address) ? refusal(550) : null),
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
    /** Change it to have mail refused. */
    trouble,
    /** Newest first. */
    mailTo: (to) => caught.filter((mail) => !to || mail.to === to.trim().toLowerCase()).reverse(),
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
