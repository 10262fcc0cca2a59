import { findApplicant } from './admission.js';
import { sendCode } from './byCode.js';
import { beginAttempt } from './signOn/attempts.js';

export async function startSignIn(ctx, request) {
  const applicant = await findApplicant(ctx, request);
  const { signOn, email, forConsole } = applicant;
  if (!signOn) return { method: 'code', ...(await sendCode(ctx, applicant)) };
  const attempt = await beginAttempt(ctx, signOn, {
    email,
    forConsole,
    returnTo: request.returnTo,
  });
  return { method: 'sso', ...attempt };
}
