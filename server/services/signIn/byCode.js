import { Refusal, enforce } from '@hereabouts/domain/refusal';
import { CODE_LIFE_MIN } from '@hereabouts/domain/schemas/account';
import { presentUser } from '../account.js';
import { enrol, findApplicant, personalRefusal } from './admission.js';
import { issueCode, redeemCode, refundSend } from './codes.js';
import { issueToken } from './tokens.js';

const NOT_YOU = "If you didn't ask to sign in, you can ignore this message.";

const codeMail = (code) => ({
  subject: `${code} is your Hereabouts code`,
  text: `Your Hereabouts sign-in code is ${code}.\n\nIt works once, for ${CODE_LIFE_MIN} minutes. ${NOT_YOU}`,
});

const refusalMail = ({ message }) => ({
  subject: "We couldn't sign you in to Hereabouts",
  text: `${message}\n\n${NOT_YOU}`,
});

/** The SMS interface is `send({ to, text })`, which rejects when the message was not taken. */
async function textCode({ sms, logger }, to, code) {
  try {
    await sms.send({
      to,
      text: `${code} is your Hereabouts code. It works for ${CODE_LIFE_MIN} minutes.`,
    });
  } catch (error) {
    logger.error({ code: error.code }, 'could not send SMS');
    throw new Refusal('sms_unavailable', "We couldn't send the text. Try again in a moment.", {
      status: 503,
    });
  }
}

export async function sendCode(ctx, applicant) {
  const { organisation, user, email } = applicant;
  const code = await issueCode(ctx, email);
  const sendsTexts = organisation.codeChannel === 'sms' && ctx.sms;
  const refusal = personalRefusal(applicant);
  try {
    if (sendsTexts && user?.phone && !refusal) await textCode(ctx, user.phone, code);
    else await ctx.mail.send({ to: email, ...(refusal ? refusalMail(refusal) : codeMail(code)) });
  } catch (error) {
    await refundSend(ctx, email);
    throw error;
  }
  // The reply is the same for every address, so it tells a stranger nothing about who works here.
  return sendsTexts ? { channel: 'sms' } : {};
}

export async function finishSignIn(ctx, request) {
  const applicant = await findApplicant(ctx, request);
  if (applicant.signOn) {
    throw new Refusal('sso_required', 'Your company now uses single sign-on. Start again.', {
      status: 403,
    });
  }
  enforce(await redeemCode(ctx, request.email, request.code));
  enforce(personalRefusal(applicant));
  const user = await enrol(ctx, applicant);
  return { token: await issueToken(ctx, user.id), user: presentUser(user) };
}
