import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as z from 'zod';
import { routes } from '../../server/routes/index.js';
import {
  EMPTY_REPLIES,
  FILE_REPLIES,
  JSON_REPLIES,
} from '../../server/services/openApi/replies.js';
import { ok } from '../support/client.js';
import { FRIDAY, THURSDAY, TUESDAY, during } from '../support/dates.js';
import { serverPerFile } from '../support/serverPerFile.js';
import { signOnCompany } from '../support/signOn.js';
import { askOff } from '../support/timeOff.js';
import { officeOn, remoteOn, setUsualWeek } from '../support/usualWeek.js';
import { prepareCall, routeCases, send } from './routeCases/index.js';

const server = await serverPerFile();
const { paths } = await ok(server.stranger.get('/openapi.json'));

function assertAsDescribed(route, { status, headers, body }) {
  const [method, pattern] = route.split(' ');
  const { responses } = paths[pattern.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()];
  assert.ok(responses[status], `${route} answered ${status}`);
  if (status === 204) return;
  const { schema } = responses[status].content[headers.get('Content-Type').split(';')[0]];
  if (schema) assert.equal(z.fromJSONSchema(schema).safeParse(body).error?.message, undefined);
}

test('the OpenAPI document has every route, with the rules that check its input', async () => {
  assert.equal(Object.values(paths).flatMap(Object.keys).length, routes.length);
  for (const [path, operations] of Object.entries(paths)) {
    for (const { parameters } of Object.values(operations)) {
      const inPath = parameters.filter((parameter) => parameter.in === 'path');
      assert.deepEqual(
        inPath.map(({ name }) => `{${name}}`),
        path.match(/{\w+}/g) ?? [],
        path,
      );
    }
  }
  const booking = paths['/bookings'].post.requestBody.content['application/json'].schema;
  assert.deepEqual(booking.required.sort(), ['endAt', 'spaceId', 'startAt']);
  assert.deepEqual(paths['/health'].get.security, []);
});

test('each call whose reply is described answers as described', async () => {
  for (const route of [...Object.keys({ ...JSON_REPLIES, ...FILE_REPLIES }), ...EMPTY_REPLIES]) {
    const routeCase = routeCases.find((each) => each.route === route);
    assertAsDescribed(
      route,
      await send(await prepareCall(routeCase, await server.company(), server)),
    );
  }
});

test('the items of lists, and the other outcomes of calls, are as described too', async () => {
  const { ana, ben, cleo, admin, desks, london } = await server.company({ site: { capacity: 2 } });
  for (const [index, person] of [ana, ben].entries())
    await ok(person.book(desks[index], during(TUESDAY)));
  for (const person of [ben, cleo]) await ok(person.plan(THURSDAY, 'office'));
  await ok(ana.post('/waitlist', { siteId: london.id, ...during(THURSDAY) }));
  await ok(askOff(ana, FRIDAY, { half: 'morning' }));
  await setUsualWeek(ana, [...remoteOn([1]), ...officeOn(london, [3])], false);
  const fields = [{ key: 'size', label: 'Size', type: 'choice', options: ['Small', 'Large'] }];
  const service = await ok(admin.post('/admin/services', { name: 'Lunch', kind: 'form', fields }));
  await ok(ana.post('/service-requests', { serviceId: service.id, payload: { size: 'Small' } }));
  await ok(
    admin.post('/admin/resources', {
      title: 'Map',
      category: 'Travel',
      url: 'https://acme.example',
    }),
  );

  const query = { ...during(TUESDAY), from: TUESDAY, to: FRIDAY };
  for (const route of Object.keys(JSON_REPLIES).filter((each) => /^GET [^:]+$/.test(each))) {
    const reply = await send({ route, as: ana, query });
    assertAsDescribed(route, reply);
    for (const list of ['items', 'bookings', 'suggestions', 'colleagues', 'days', 'sites']) {
      assert.notDeepEqual(reply.body[list], [], `${route} has no ${list} to check`);
    }
  }
  assertAsDescribed(
    'POST /gate/verify',
    await admin.post('/gate/verify', { token: 'junk', siteId: london.id }),
  );
  const { email } = (await signOnCompany(server)).ana;
  assertAsDescribed('POST /auth/start', await server.stranger.post('/auth/start', { email }));
});
