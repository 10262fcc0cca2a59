import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { createOrganisation } from '../../server/services/organisations.js';
import { ok, refused, signInByMail } from '../support/client.js';
import { runEntry } from '../support/entryProcess.js';
import { serverPerFile } from '../support/serverPerFile.js';
import { signOnCompany } from '../support/signOn.js';

const server = await serverPerFile();

async function org(line, expectedCode = 0) {
  const { code, output } = await runEntry(
    'server/cli/org.js',
    { DATABASE_URL: server.databaseUrl },
    line.split(' '),
  ).finished;
  assert.equal(code, expectedCode, output);
  return output;
}

test('the operator creates an organisation whose admin can open the console, and can suspend it', async () => {
  await org('create --name Nova --admin Ada@Nova.example --admin-name Ada --timezone Asia/Tokyo');
  const ada = await signInByMail(server, 'ada@nova.example', { console: true });
  const { user, organisation } = await ok(ada.get('/me'));
  assert.deepEqual([user.role, organisation.timezone], ['admin', 'Asia/Tokyo']);

  await org('subscription --org nova.example --set off');
  await refused(ada.get('/me'), 403, 'subscription_inactive');
  assert.match(await org('list'), /Nova\tnova.example\t1 person\tsubscription off/);
});

test('domains can be added, but not taken from another organisation or from the last admin', async () => {
  const [{ domain }, other] = [await server.company(), await server.company()];
  assert.match(
    await org(`domains --org ${domain} --set ${domain},${other.domain}`, 1),
    /already belongs/,
  );
  assert.match(
    await org(`domains --org ${domain} --set new.${domain}`, 1),
    /No admin could sign in/,
  );
  await org(`domains --org ${domain} --set ${domain},NEW.${domain}`);
  await org(`admin --email grace@new.${domain} --name Grace`);
  assert.equal((await signInByMail(server, `grace@new.${domain}`)).role, 'admin');
});

test('of several organisations created at once on one domain, one gets it', async () => {
  const fields = {
    name: 'Twin',
    emailDomains: ['twin.example'],
    admin: { name: 'Al', email: 'al@twin.example' },
  };
  const tries = await Promise.allSettled(
    [1, 2, 3, 4, 5].map(() => createOrganisation(server.deps, fields)),
  );
  assert.equal(tries.filter(({ reason }) => reason?.code === 'domain_taken').length, 4);
});

test('with a broken single sign-on switched off, its admin gets in by code', async () => {
  const { admin, domain } = await signOnCompany(server);
  await org(`sso-off --org ${domain}`);
  assert.equal((await signInByMail(server, admin.email, { console: true })).id, admin.id);
});

test('a mistyped command names each option to fix', async () => {
  const output = await org('create --name Nova --admin nobody --timezone Mars', 1);
  assert.deepEqual(output.match(/^--[\w-]+/gm), ['--admin', '--admin-name', '--timezone']);
});

test("the server's own dependencies hold no React, React Native or Expo", async () => {
  const { stdout } = await promisify(execFile)('npm', [
    'ls',
    '--package-lock-only',
    '--all',
    '--parseable',
    '--omit=dev',
    '--workspace=server',
  ]);
  assert.match(stdout, /node_modules\/express$/m);
  assert.doesNotMatch(stdout, /node_modules\/@?(react|expo)\b/);
});
