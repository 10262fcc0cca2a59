import assert from 'node:assert/strict';
import { request } from 'node:http';

/** Calls the API over HTTP. Each method gives `{ status, body, headers }`. */
export function clientFor(url, token) {
  async function call(method, path, body) {
    const asIs = typeof body === 'string' || body instanceof Uint8Array;
    const sent = asIs ? body : (JSON.stringify(body) ?? '');
    const headers = {
      'Content-Type': 'application/json',
      'Content-Length': Buffer.byteLength(sent),
      ...(token && { Authorization: `Bearer ${token}` }),
    };
    // Not fetch, which spends more on a call than the server does.
    const response = await new Promise((resolve, reject) => {
      request(url + path, { method, headers }, resolve)
        .on('error', reject)
        .end(sent);
    });
    const bytes = Buffer.concat(await response.toArray());
    return {
      status: response.statusCode,
      get headers() {
        return new Headers(response.headers);
      },
      body: response.headers['content-type']?.includes('json') ? JSON.parse(bytes) : bytes,
    };
  }
  return {
    token,
    call,
    get: (path, query) => call('GET', query ? `${path}?${new URLSearchParams(query)}` : path),
    post: (path, body) => call('POST', path, body),
    put: (path, body) => call('PUT', path, body),
    patch: (path, body) => call('PATCH', path, body),
    delete: (path, body) => call('DELETE', path, body),
  };
}

/** The body of a call that must succeed. */
export async function ok(call) {
  const { status, body } = await call;
  assert.ok(status < 300, `expected success, got ${status} ${JSON.stringify(body)}`);
  return body;
}

/** The error of a call that must be refused in just this way. */
export async function refused(call, status, code) {
  const reply = await call;
  assert.deepEqual(
    [reply.status, reply.body.error?.code],
    [status, code],
    JSON.stringify(reply.body),
  );
  return reply.body.error;
}

export const latestCode = (mailCatcher, email) =>
  mailCatcher.mailTo(email).flatMap(({ text }) => text.match(/\b\d{6}\b/) ?? [])[0];

/** Signs in as a person would, by the code in their mail. */
export async function signInByMail({ url, mailCatcher }, email, options) {
  const stranger = clientFor(url);
  await ok(stranger.post('/auth/start', { email, ...options }));
  const code = latestCode(mailCatcher, email);
  const { token, user } = await ok(stranger.post('/auth/verify', { email, code, ...options }));
  return { ...user, ...clientFor(url, token) };
}
