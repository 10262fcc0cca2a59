import assert from 'node:assert/strict';

/** Calls the API over HTTP. Each method gives `{ status, body, headers }`. */
export function clientFor(url, token) {
  async function call(method, path, body) {
    const asIs = typeof body === 'string' || body instanceof Uint8Array;
    const response = await fetch(url + path, {
      method,
      redirect: 'manual',
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: asIs ? body : JSON.stringify(body),
    });
    const isJson = response.headers.get('Content-Type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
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
