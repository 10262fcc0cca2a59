import { enforce } from '@hereabouts/domain/refusal';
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

export async function startSignIn(ctx, request) {
  const applicant = await findApplicant(ctx, request);
  const code = await issueCode(ctx, request.email);
  // The reply is the same for every address, so it tells a stranger nothing about who works here.
  const refusal = personalRefusal(applicant);
  try {
    await ctx.mail.send({
      to: request.email,
      ...(refusal ? refusalMail(refusal) : codeMail(code)),
    });
  } catch (error) {
    await refundSend(ctx, request.email);
    throw error;
  }
  return { method: 'code' };
}

export async function finishSignIn(ctx, request) {
  const applicant = await findApplicant(ctx, request);
  enforce(await redeemCode(ctx, request.email, request.code));
  enforce(personalRefusal(applicant));
  const user = await enrol(ctx, applicant);
  return { token: await issueToken(ctx, user.id), user: presentUser(user) };
}
