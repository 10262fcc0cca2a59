import { createRequire } from 'node:module';
import * as z from 'zod';
import { EMPTY_REPLIES, FILE_REPLIES, JSON_REPLIES } from './replies.js';

const { version } = createRequire(import.meta.url)('../../package.json');

const ACCESS = {
  public: 'Needs no sign-in.',
  bearer: 'Checks its own kind of bearer.',
  member: 'For anyone who is signed in.',
  lead: 'For team leads and admins.',
  admin: 'For admins.',
};

const refusal = z.object({
  error: z.looseObject({
    code: z.string(),
    message: z.string().describe('Fit to show to the person'),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});

function jsonSchema(schema) {
  const { $schema, ...described } = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  return described;
}

const asJson = (schema) => ({ 'application/json': { schema: jsonSchema(schema) } });

function parameters(place, object) {
  const { properties = {}, required = [] } = object ? jsonSchema(object) : {};
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: place,
    required: place === 'path' || required.includes(name),
    schema,
  }));
}

function requestBody({ body, upload }) {
  if (upload) {
    return {
      description: `The file's bytes, up to ${upload}`,
      required: true,
      content: { 'application/octet-stream': {} },
    };
  }
  return body && { required: !body.safeParse({}).success, content: asJson(body) };
}

function success({ route }) {
  if (EMPTY_REPLIES.includes(route)) return { 204: { description: 'Done' } };
  const [schema, type] = [JSON_REPLIES[route], FILE_REPLIES[route]];
  if (!schema && !type) return { '2XX': { description: 'Done' } };
  return { 200: { description: 'Done', content: schema ? asJson(schema) : { [type]: {} } } };
}

function operation(declared, path) {
  const { summary, access = 'member', params, query } = declared;
  return {
    summary,
    description: ACCESS[typeof access === 'function' ? 'bearer' : access],
    tags: [path.split('/')[1]],
    security: access === 'public' ? [] : [{ bearer: [] }],
    parameters: [...parameters('path', params), ...parameters('query', query)],
    requestBody: requestBody(declared),
    responses: {
      ...success(declared),
      default: { $ref: '#/components/responses/Refusal' },
    },
  };
}

/** An OpenAPI document, from the same zod schemas that check each route's input. */
export function describeApi(routes) {
  const paths = {};
  for (const declared of routes) {
    const [method, pattern] = declared.route.split(' ');
    const path = pattern.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [method.toLowerCase()]: operation(declared, path) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Hereabouts', version },
    paths,
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      responses: { Refusal: { description: 'The call was refused', content: asJson(refusal) } },
    },
  };
}
