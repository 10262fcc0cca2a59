import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ok } from '../support/client.js';
import { FRIDAY, MONDAY, WEDNESDAY, during } from '../support/dates.js';
import { serverPerFile } from '../support/serverPerFile.js';
import { askOff } from '../support/timeOff.js';

const server = await serverPerFile();

test('each part of a launch is what its own route answers, and approvals go only to leads', async () => {
  const { ana, lead, desks } = await server.company();
  await ok(lead.book(desks[0], during(WEDNESDAY)));
  await ok(askOff(ana, FRIDAY));
  const launch = await ok(lead.get('/launch'));
  assert.deepEqual(launch, {
    account: await ok(lead.get('/me')),
    today: await ok(lead.get('/today')),
    bookings: await ok(lead.get('/bookings', { when: 'upcoming' })),
    dayPlans: await ok(lead.get('/day-plans', { from: MONDAY, to: '2027-02-14' })),
    reminders: await ok(lead.get('/reminders')),
    approvals: await ok(lead.get('/approvals', { state: 'pending' })),
  });
  assert.deepEqual(
    ['bookings', 'dayPlans', 'reminders', 'approvals'].map((part) => launch[part].items.length),
    [1, 35, 2, 1],
  );
  assert.deepEqual((await ok(ana.get('/launch'))).approvals.items, []);
});
