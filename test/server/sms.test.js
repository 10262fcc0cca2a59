import assert from 'node:assert/strict';
import { test } from 'node:test';
import { latestCode, ok, refused } from '../support/client.js';
import { serverPerFile } from '../support/serverPerFile.js';

const server = await serverPerFile({ environment: { LOG_LEVEL: 'silent' } });
const PHONE = '+447700900001';

const start = ({ email }) => server.stranger.post('/auth/start', { email });
const companyUsing = (codeChannel) =>
  server.company({ organisation: { codeChannel }, adjust: ({ ana }) => (ana.phone = PHONE) });

test('where a company chooses SMS, people with a number get a text and the others mail', async () => {
  const { ana, ben } = await companyUsing('sms');
  assert.deepEqual(await ok(start(ana)), await ok(start(ben)));
  assert.deepEqual(server.mailCatcher.mailTo(ana.email), []);
  assert.ok(latestCode(server.mailCatcher, ben.email));
  const [code] = server.smsCatcher.textsTo(PHONE)[0].text.match(/\d{6}/);
  await ok(server.stranger.post('/auth/verify', { email: ana.email, code }));
});

test('codes go by mail where the company chooses that, or the server has no SMS sender', async (t) => {
  const people = [(await companyUsing('mail')).ana, (await companyUsing('sms')).ana];
  await ok(start(people[0]));
  t.after(() => (server.deps.sms = server.smsCatcher));
  server.deps.sms = undefined;
  await ok(start(people[1]));
  for (const { email } of people) assert.ok(latestCode(server.mailCatcher, email));
});

test('someone who may not sign in gets the reason by mail, and no text', async () => {
  const { ana, admin } = await companyUsing('sms');
  await ok(admin.post(`/admin/people/${ana.id}/deactivate`));
  const texts = server.smsCatcher.textsTo(PHONE).length;
  await ok(start(ana));
  assert.equal(server.smsCatcher.textsTo(PHONE).length, texts);
  assert.match(server.mailCatcher.mailTo(ana.email)[0].text, /deactivated/);
});

test('texts that fail are reported and do not use up the hourly sends', async (t) => {
  const { ana } = await companyUsing('sms');
  t.mock.method(server.smsCatcher, 'send', () => Promise.reject(new Error('down')), { times: 11 });
  for (let tries = 0; tries < 11; tries += 1) await refused(start(ana), 503, 'sms_unavailable');
  await ok(start(ana));
});
