import { randomUUID } from 'node:crypto';
import { personRow } from '@hereabouts/domain/schemas/roster';
import { capitalise, counted, dotted } from '@hereabouts/domain/wording';
import { sql } from 'drizzle-orm';
import { teams, users } from '../../../db/schema/people.js';
import { insertAll } from '../../change.js';
import { lockPeople } from '../../locks.js';
import { readCsv } from '../csv/read.js';
import { importReport } from '../csv/report.js';
import { writeCsv } from '../csv/write.js';
import { listEveryone } from './list.js';
import { LAST_ADMIN, domainProblem, lastAdmin, offerAsLeads, rosterChange } from './roster.js';
import { listTeamNames, teamKey } from './teams.js';

const COLUMNS = Object.keys(personRow.shape);
const ALIASES = {
  fullname: 'name',
  displayname: 'name',
  emailaddress: 'email',
  workemail: 'email',
  mail: 'email',
  teamname: 'team',
  phonenumber: 'phone',
};
const NEWCOMER = { role: 'employee', team: null, teamId: null, phone: null };
const MAX_NAMED_TEAMS = 10;

export const exportPeople = async (ctx) => writeCsv(COLUMNS, await listEveryone(ctx));

/** Its example is the caller's own row, which does no harm if it is left in. */
export const peopleTemplate = ({ caller: { name, email, role } }) =>
  writeCsv(COLUMNS, [{ name, email, role }]);

function readPeople(bytes, organisation, known) {
  const firstRows = new Map();
  function check({ email }, row) {
    if (firstRows.has(email)) return `${email} is also in row ${firstRows.get(email)}.`;
    firstRows.set(email, row);
    return known.has(email) ? null : domainProblem(organisation, email);
  }
  return readCsv(bytes, { schema: personRow, aliases: ALIASES, check });
}

/** The rows that change someone, each with the person `before` and `after`, and the teams to add. */
function planImport(rows, known, knownTeams) {
  const teamsByKey = new Map(knownTeams.map((team) => [teamKey(team.name), team]));
  const newTeams = [];
  function joining(name) {
    const key = teamKey(name);
    if (!teamsByKey.has(key)) {
      newTeams.push({ id: randomUUID(), name });
      teamsByKey.set(key, newTeams.at(-1));
    }
    return { teamId: teamsByKey.get(key).id, team: teamsByKey.get(key).name };
  }
  const steps = rows.flatMap(({ row, team, ...given }) => {
    const before = known.get(given.email);
    const moves = team && teamKey(team) !== teamKey(before?.team ?? '');
    const after = { ...(before ?? NEWCOMER), ...given, ...(moves && joining(team)) };
    const changed = COLUMNS.filter((field) => after[field] !== before?.[field]);
    return changed.length > 0 ? { row, isNew: !before, before, after, changed } : [];
  });
  return { steps, newTeams };
}

// The preview must refuse this too, and name the rows.
function requireAdminAfter(steps, known) {
  const everyone = new Map([...known, ...steps.map(({ after }) => [after.email, after])]);
  if ([...everyone.values()].some(({ role, active = true }) => role === 'admin' && active)) return;
  const demotions = steps.filter(
    ({ before, changed }) => before?.role === 'admin' && changed.includes('role'),
  );
  throw lastAdmin({ rows: demotions.map(({ row }) => ({ row, message: LAST_ADMIN })) });
}

function describeStep({ before, after, changed }) {
  const details = before
    ? changed.map((field) => `${capitalise(field)}: ${before[field] ?? 'none'} → ${after[field]}`)
    : [after.email, capitalise(after.role), after.team];
  return { name: after.name, details: dotted(...details) };
}

function describeTeams(newTeams) {
  if (newTeams.length === 0) return [];
  const names = newTeams.slice(0, MAX_NAMED_TEAMS).map(({ name }) => name);
  return [
    `Adds ${counted(newTeams.length, 'team')}: ${names.join(', ')}${newTeams.length > names.length ? '…' : '.'}`,
  ];
}

async function store(tx, { steps, newTeams }) {
  await lockPeople(
    tx,
    steps.flatMap(({ before }) => before?.id ?? []),
  );
  await insertAll(
    tx.db,
    teams,
    newTeams.map((team) => ({ ...team, orgId: tx.orgId })),
  );
  // One statement with one value, however many people there are.
  const stored = await tx.db.execute(sql`
    insert into ${users} (org_id, name, email, role, team_id, phone)
    select ${tx.orgId}, name, email, role, "teamId", phone
    from json_to_recordset(${JSON.stringify(steps.map(({ after }) => after))})
      as given (name text, email text, role role, "teamId" uuid, phone text)
    on conflict (org_id, email) do update
    set name = excluded.name, role = excluded.role, team_id = excluded.team_id,
      phone = excluded.phone, needs_name = false
    returning id, email`);
  await offerAsLeads(tx, steps);

  // Who gained or lost admin rights must not be hidden in the import's one line.
  const ids = new Map(stored.rows.map(({ id, email }) => [email, id]));
  for (const { before, after } of steps) {
    if ((before?.role === 'admin') === (after.role === 'admin')) continue;
    tx.log('person.edited', {
      personId: ids.get(after.email),
      summary: `Role set to ${after.role} by an import`,
    });
  }
}

/** People are matched by address. Nobody is removed, and nobody deactivated comes back. */
export const importPeople = (ctx, bytes, { dryRun }) =>
  rosterChange(ctx, async (tx) => {
    const known = new Map((await listEveryone(tx)).map((person) => [person.email, person]));
    const file = readPeople(bytes, tx.caller.organisation, known);
    const plan = planImport(file.rows, known, await listTeamNames(tx));
    requireAdminAfter(plan.steps, known);
    const report = importReport(file, plan.steps, describeStep, describeTeams(plan.newTeams));
    if (!dryRun && plan.steps.length > 0) {
      await store(tx, plan);
      tx.log('people.imported', { summary: `${report.created} added, ${report.updated} changed` });
    }
    return report;
  });
