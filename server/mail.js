import { Refusal } from '@hereabouts/domain/refusal';
import nodemailer from 'nodemailer';

// Below the app's own timeout, so that the person gets our message and not a dropped call.
const TIMEOUT_MS = 7000;

/** The mail interface: `send({ to, subject, text, attachments? })`. No HTML, so none can be injected. */
export function createMailer({ smtpUrl, mailFrom }, logger) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send({ to, subject, text, attachments }) {
      try {
        await transport.sendMail({ from: mailFrom, to, subject, text, attachments });
      } catch ({ code, responseCode, command }) {
        logger.error({ code, responseCode }, 'could not send mail');
        const refusal = new Refusal(
          'mail_unavailable',
          "We couldn't send the e-mail. Try again in a moment.",
          { status: 503 },
        );
        throw Object.assign(refusal, { addressRefused: command === 'RCPT TO' });
      }
    },
  };
}
