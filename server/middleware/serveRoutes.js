import { promisify } from 'node:util';
import { ROLES } from '@hereabouts/domain/model';
import { Refusal, forbidden } from '@hereabouts/domain/refusal';
import express from 'express';
import { checkInput } from '../checkInput.js';
import { identify } from '../services/signIn/tokens.js';
import { encodeJson } from './encodeJson.js';

const JSON_LIMIT = '100 KB';
const ROLES_WITH_ACCESS = { member: ROLES, lead: ['lead', 'admin'], admin: ['admin'] };

/** What a handler returns to answer with bytes instead of JSON. */
export class FileReply {
  constructor(bytes, { type, downloadAs, cacheControl }) {
    Object.assign(this, { bytes, type, downloadAs, cacheControl });
  }
}

/** What a handler returns to send the browser elsewhere. */
export class Redirect {
  constructor(url) {
    this.url = url;
  }
}

async function contextFor(deps, access, bearer) {
  if (typeof access === 'function') return access(deps, bearer);
  if (access === 'public' || access === 'bearer') return deps;
  const caller = await identify(deps, bearer);
  if (!ROLES_WITH_ACCESS[access].includes(caller.role)) {
    throw forbidden("Your role doesn't allow that.");
  }
  return { ...deps, caller, orgId: caller.orgId };
}

function bodyReader({ upload }) {
  const limit = upload ?? JSON_LIMIT;
  // Whatever type the header claims, or a body sent without one would be ignored in silence.
  const read = promisify(express[upload ? 'raw' : 'json']({ limit, type: () => true }));
  return (request, response) =>
    read(request, response).catch(({ status }) => {
      throw status === 413
        ? new Refusal('too_large', `That is too large. The limit is ${limit}.`, { status })
        : new Refusal('invalid', "We couldn't read that request.", { status: 400, fields: {} });
    });
}

function reply(response, result) {
  if (result === undefined) return response.status(204).end();
  if (result instanceof Redirect) return response.redirect(303, result.url);
  if (!(result instanceof FileReply)) return response.type('json').send(encodeJson(result));
  if (result.downloadAs) response.attachment(result.downloadAs);
  if (result.cacheControl) response.set('Cache-Control', result.cacheControl);
  return response.type(result.type).send(result.bytes);
}

/**
 * Serves declared routes. `access` is "member" unless it says "lead", "admin", "public" or
 * "bearer", where the handler checks the bearer itself, or is a function that turns the bearer
 * into the context. `upload`, a size such as "10 MB", takes the body as `bytes`.
 * A handler sees only input that passed its zod schemas.
 */
export function serveRoutes(app, routes, deps) {
  for (const declared of routes) {
    const [method, path] = declared.route.split(' ');
    const readBody = bodyReader(declared);
    app[method.toLowerCase()](path, async (request, response) => {
      const bearer = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
      const ctx = await contextFor(deps, declared.access ?? 'member', bearer);
      response.locals.userId = ctx.caller?.id;
      await readBody(request, response);
      const result = await declared.handle(ctx, {
        bearer,
        params: checkInput(declared.params, request.params),
        query: checkInput(declared.query, request.query),
        body: checkInput(declared.body, request.body),
        bytes: declared.upload && (request.body ?? Buffer.alloc(0)),
      });
      reply(response, result);
    });
  }
}
