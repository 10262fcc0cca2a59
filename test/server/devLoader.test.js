import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, isWeekend } from '@hereabouts/domain/time';
import { loadOrganisation } from '../../dev/api/loadOrganisation.js';
import { LARKSPUR } from '../../dev/sample/companies.js';
import { writeHistory } from '../../dev/sample/history.js';
import { ok, signInByMail } from '../support/client.js';
import { TUESDAY } from '../support/dates.js';
import { serverPerFile } from '../support/serverPerFile.js';

const server = await serverPerFile();

test('a domain that is loaded again leads to the newest company', async () => {
  const load = (name, ...emailDomains) =>
    ok(
      server.stranger.post('/dev/organisations', {
        organisation: { name, emailDomains },
        sites: [{}],
      }),
    );
  const companyOf = async (email) =>
    (await ok((await signInByMail(server, email)).get('/me'))).organisation.name;
  await load('First', 'shared.example', 'kept.example');
  await Promise.all([load('Second', 'shared.example'), load('Third', 'shared.example')]);
  await load('Newest', 'SHARED.example');
  assert.equal(await companyOf('ana@shared.example'), 'Newest');
  assert.equal(await companyOf('ana@kept.example'), 'First');
});

test("the sample's history fills the longest chart, and a second start adds nothing", async () => {
  await loadOrganisation(server.db, LARKSPUR);
  const amara = await signInByMail(server, 'amara@larkspur.example');
  const period = { from: addDays(TUESDAY, -89), to: addDays(TUESDAY, -7) };
  await writeHistory(server.deps);
  const overview = await ok(amara.get('/admin/overview', period));
  for (const { date, planned, attended } of overview.days)
    assert.ok(isWeekend(date) || (attended > 5 && planned >= attended), date);
  await writeHistory(server.deps);
  assert.deepEqual(await ok(amara.get('/admin/overview', period)), overview);
});
