import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { resolveAllowed } from './publicAddresses.js';

const MAX_REPLY_BYTES = 256 * 1024;

async function readReply(reply) {
  const chunks = [];
  let size = 0;
  for await (const chunk of reply) {
    size += chunk.length;
    if (size > MAX_REPLY_BYTES) throw new Error('the reply is too large');
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/**
 * A `fetch` for openid-client. It connects to the very addresses that it checked, which Node's
 * own cannot, so a name cannot turn private in between. It follows no redirect.
 */
export const guardedFetch =
  (settings) =>
  async (url, { method, headers, body, signal }) => {
    const addresses = await resolveAllowed(settings, url);
    const request = (url.startsWith('https:') ? https : http).request(url, {
      method,
      headers,
      signal,
      agent: false,
      autoSelectFamily: true,
      lookup: (_host, _options, done) => process.nextTick(done, null, addresses),
    });
    // After the reply has begun, a failure surfaces where it is read.
    request.on('error', () => {}).end(body?.toString());
    const [reply] = await once(request, 'response');
    return new Response(await readReply(reply), {
      status: reply.statusCode,
      headers: reply.headers,
    });
  };
