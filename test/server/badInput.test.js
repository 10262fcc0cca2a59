import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as z from 'zod';
import { routes } from '../../server/routes/index.js';
import { serverPerFile } from '../support/serverPerFile.js';
import { prepareCall, routeCases, send } from './routeCases/index.js';

const server = await serverPerFile();

// JSON.stringify cannot go this deep, so these stand in a body by name until it is text.
const NESTED = {
  '<deep list>': '['.repeat(10_000) + ']'.repeat(10_000),
  '<deep object>': `${'{"a":'.repeat(10_000)}1${'}'.repeat(10_000)}`,
};
const asJson = (body) => JSON.stringify(body).replace(/"(<deep \w+>)"/, (_, name) => NESTED[name]);

const BAD_TEXT = ['a\0b', 'x'.repeat(9000)];
const IMPOSSIBLE = [
  [/^date$|^\d{4}-\d\d-\d\d$/, ['2027-02-29', '2027-13-01', '0000-01-01', '275760-09-14']],
  [
    /^date-time$|^\d{4}-.*Z$/,
    ['2027-02-30T09:00:00Z', '2027-01-13T25:00:00Z', '2027-01-13T09:00:00+99:00'],
  ],
  [/^\d\d:\d\d$/, ['24:00', '09:60']],
];
const BAD_BODIES = [
  '{"a":',
  '\0',
  '"text"',
  ...Object.values(NESTED),
  asJson({ a: 'x'.repeat(110_000) }),
];
const BAD_FILES = [
  Buffer.alloc(0),
  Buffer.alloc(1000),
  Buffer.from(Array.from({ length: 1000 }, (_, index) => (index * 151) % 256)),
  Buffer.from([0x81]),
  Buffer.from(NESTED['<deep list>']),
  Buffer.from('name,email\nA\0B,a\0b@acme.example'),
  Buffer.alloc(21 * 2 ** 20, 'x'),
];

// Some fields take some of these, so they need only not break the server.
const ODD_TEXT = ['', '-1', '1e308', '__proto__', "%_\\'"];
const ODD_JSON = [null, true, 2 ** 31, [], { toString: 1 }, '\ud800'];

function* placesIn(value, path = []) {
  if (path.length > 0) yield { path, looksLike: String(value) };
  if (typeof value !== 'object' || value === null) return;
  for (const [key, inner] of Object.entries(value)) yield* placesIn(inner, [...path, key]);
}

/** Each place in a valid input, and each field that the route declares and that input leaves out. */
function placesFor(schema, valid = {}) {
  const { properties } = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  const leftOut = Object.entries(properties ?? {})
    .filter(([key]) => !(key in valid))
    .map(([key, { format }]) => ({ path: [key], looksLike: format }));
  const declared = ({ path }) => !properties || path[0] in properties;
  return [...placesIn(valid), ...leftOut].filter(declared);
}

function replaced(whole, [key, ...rest], value) {
  const copy = structuredClone(whole ?? {});
  copy[key] = rest.length > 0 ? replaced(copy[key], rest, value) : value;
  return copy;
}

/** The valid call, with one place at a time given each of `valuesFor(part, looksLike)`. */
const variantsOf = (declared, call, valuesFor) =>
  ['params', 'query', 'body']
    .filter((part) => declared[part])
    .flatMap((part) =>
      placesFor(declared[part], call[part]).flatMap(({ path, looksLike }) =>
        valuesFor(part, looksLike).map((value) => {
          const input = replaced(call[part], path, value);
          return {
            where: [part, ...path].join('.'),
            value,
            [part]: part === 'body' ? asJson(input) : input,
          };
        }),
      ),
    );

const badValues = (part, looksLike) => [
  ...BAD_TEXT,
  ...(part === 'body' ? Object.keys(NESTED) : []),
  ...IMPOSSIBLE.flatMap(([pattern, values]) => (pattern.test(looksLike) ? values : [])),
];

const oddValues = (part) => ({ params: [], query: ODD_TEXT, body: ['', ...ODD_JSON] })[part];

function badBodies({ route, upload }) {
  if (route.startsWith('GET')) return [];
  return (upload ? BAD_FILES : BAD_BODIES).map((body) => ({ where: 'body', value: body, body }));
}

async function misanswered(call, variants, isRight) {
  const replies = await Promise.all(variants.map((variant) => send({ ...call, ...variant })));
  return variants.flatMap(({ where, value }, index) =>
    isRight(replies[index])
      ? []
      : `${replies[index].status} for ${where} = ${JSON.stringify(value?.slice?.(0, 30) ?? value)}`,
  );
}

const isRefusal = ({ status, body }) => status >= 400 && status < 500 && body.error.message;

for (const routeCase of routeCases) {
  const declared = routes.find(({ route }) => route === routeCase.route);
  const takesInput = !declared.route.startsWith('GET') || declared.params || declared.query;
  if (!takesInput) continue;

  test(`${declared.route} refuses malformed, oversized and deeply nested input`, async () => {
    const call = await prepareCall(routeCase, await server.company(), server);
    const bad = [...badBodies(declared), ...variantsOf(declared, call, badValues)];
    assert.deepEqual(await misanswered(call, bad, isRefusal), []);
    const odd = variantsOf(declared, call, oddValues);
    assert.deepEqual(await misanswered(call, odd, ({ status }) => status < 500), []);
  });
}
