import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadSample } from '../../dev/sample/load.js';
import { ok, refused, signInByMail } from '../support/client.js';
import { SUNDAY, at } from '../support/dates.js';
import { serverPerFile } from '../support/serverPerFile.js';

const server = await serverPerFile();

test('the sample company is alive on a Sunday evening, and again a month later', async () => {
  for (const now of [at(SUNDAY, '20:15'), at('2027-02-17', '10:00')]) {
    server.clock.stopAt(now);
    await loadSample(server);
    const maya = await signInByMail(server, 'maya@larkspur.example');
    const today = await ok(maya.get('/today'));
    assert.ok(today.colleagueCount >= 5, `${today.colleagueCount} colleagues at ${now}`);
    assert.equal(today.suggestions.length, 5);
    assert.ok((await ok(maya.get('/usual-week'))).autoBook);
    if (today.date === SUNDAY) assert.equal((await ok(maya.get('/waitlist'))).items[0].position, 2);
    const desk = today.bookings.find(({ space }) => space.type === 'desk');
    await ok(maya.post(`/bookings/${desk.id}/check-in`));
  }
  const amara = await signInByMail(server, 'amara@larkspur.example');
  const { days } = await ok(amara.get('/admin/overview', { from: '2027-02-11', to: '2027-02-17' }));
  assert.ok(days.filter(({ turnedAway }) => turnedAway > 0).length >= 2);
  const chloe = await signInByMail(server, 'chloe@larkspur.example');
  const { items } = await ok(chloe.get('/bookings'));
  assert.ok(items.some(({ space }) => space.type === 'team_block'));
  const start = (email) => server.stranger.post('/auth/start', { email });
  await refused(start('lee@lapsed.example'), 403, 'subscription_inactive');
  await refused(start('noor@newco.example'), 403, 'no_sites');
});
