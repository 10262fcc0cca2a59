import { APP_RETURN_ADDRESS, returnCodeIn } from '@hereabouts/domain/schemas/signOn';
import { ok } from './client.js';

/** A company that signs in through the dev identity provider. */
export async function signOnCompany(server, details) {
  const company = await server.company(details);
  await server.signOn.connect(server.deps, company.organisation.id);
  return company;
}

/** Goes through the provider's pages as a browser would, until it is sent to `stopAt`. */
export async function visitProvider(url, form, stopAt = APP_RETURN_ADDRESS) {
  const cookies = new Map();
  let request = { url };
  while (!request.url.startsWith(stopAt)) {
    const headers = { Cookie: [...cookies.values()].join('; ') };
    const reply = await fetch(request.url, { ...request, headers, redirect: 'manual' });
    if (reply.status >= 400) throw new Error(await reply.text());
    for (const cookie of reply.headers.getSetCookie())
      cookies.set(cookie.split('=')[0], cookie.split(';')[0]);
    request = reply.ok
      ? { url: request.url, method: 'POST', body: new URLSearchParams(form) }
      : { url: new URL(reply.headers.get('Location'), request.url).href };
  }
  return request.url;
}

/** What the device holds once `form` has been sent on the provider's page. */
export async function proofFrom(started, form) {
  const { url, verifier } = await ok(started);
  return { code: returnCodeIn(await visitProvider(url, form)), verifier };
}

export const startTrial = (admin) =>
  admin.post('/admin/sign-on/trial', { returnTo: APP_RETURN_ADDRESS });
