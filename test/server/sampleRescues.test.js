import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadSample } from '../../dev/sample/load.js';
import { ok, refused, signInByMail } from '../support/client.js';
import { TUESDAY, at } from '../support/dates.js';
import { serverPerFile } from '../support/serverPerFile.js';

const server = await serverPerFile();

test('the sample company shows other days, a team day, each rescue and a calendar feed', async () => {
  server.clock.stopAt(at(TUESDAY, '10:00'));
  await loadSample(server);
  const maya = await signInByMail(server, 'maya@larkspur.example');
  const desk = (await ok(maya.get('/today'))).bookings.find(({ space }) => space.type === 'desk');
  const offered = (await ok(maya.get(`/bookings/${desk.id}/other-days`))).items.filter(
    ({ space }) => space,
  );
  assert.deepEqual(
    new Set(offered.map(({ space }) => space.id === desk.spaceId)),
    new Set([true, false]),
  );
  const labels = await ok(server.stranger.get('/dev/labels', { userId: maya.id }));
  assert.ok(
    (await refused(maya.post('/check-ins', labels.items.at(-1)), 422, 'wrong_space')).offer,
  );
  await ok(maya.post(`/bookings/${desk.id}/desk-taken`, { spaceId: desk.spaceId }));
  await ok(maya.post(`/bookings/${desk.id}/running-late`, { startAt: desk.startAt }));

  const jonas = await signInByMail(server, 'jonas@larkspur.example');
  const [best] = (await ok(jonas.get('/team-days', { siteId: desk.siteId }))).items;
  assert.deepEqual([best.obstacle, best.inOffice.length > 0], [null, true]);
  assert.equal((await ok(jonas.get('/calendar-feed'))).active, true);
});
