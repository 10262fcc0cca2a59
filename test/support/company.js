import { randomUUID } from 'node:crypto';
import { loadOrganisation } from '../../dev/api/loadOrganisation.js';
import { issueToken } from '../../server/services/signIn/tokens.js';
import { clientFor } from './client.js';

export const row = (fields) => ({ id: randomUUID(), ...fields });

function describeCompany({ organisation, site, policy, crowd = 0, withBlock }) {
  const domain = `acme-${randomUUID().slice(0, 8)}.example`;
  const london = row({ name: 'Riverside House', lat: 51.5, lng: -0.1, policy, ...site });
  const singapore = row({
    name: 'Telok Ayer Studio',
    timezone: 'Asia/Singapore',
    lat: 1.3,
    lng: 103.8,
  });
  const floor = row({ siteId: london.id, name: 'Floor 3' });
  const singaporeFloor = row({ siteId: singapore.id, name: 'Level 5' });
  const space = (name, fields) => row({ name, floorId: floor.id, qrCode: randomUUID(), ...fields });
  const team = row({ name: 'Product' });
  const person = (name, fields) =>
    row({ name, email: `${name.split(' ')[0].toLowerCase()}@${domain}`, ...fields });
  const people = {
    ana: person('Ana Silva', { teamId: team.id }),
    ben: person('Ben Carter', { teamId: team.id }),
    cleo: person('Cleo Park'),
    lead: person('Lena Fischer', { teamId: team.id, role: 'lead' }),
    admin: person('Adam Novak', { role: 'admin' }),
  };
  team.leadId = people.lead.id;
  const places = {
    desks: [
      space('N-01', { zone: 'North', x: 0.12, y: 0.13, features: ['Standing', 'Two screens'] }),
      space('N-02', { zone: 'North', x: 0.34, y: 0.13, features: ['Standing'] }),
      space('N-03', { zone: 'North', x: 0.56, y: 0.13 }),
      space('Q-01', { zone: 'Quiet', x: 0.12, y: 0.63, features: ['Window'] }),
      space('Q-02', { zone: 'Quiet', x: 0.34, y: 0.63 }),
      space('Q-03', { zone: 'Quiet', x: 0.56, y: 0.63 }),
    ],
    room: space('Harbour', { type: 'room', capacity: 3, x: 0.83, y: 0.17 }),
    singaporeDesk: space('G-01', { floorId: singaporeFloor.id }),
  };
  if (withBlock) {
    places.block = space('North Bench', { type: 'team_block', capacity: 4, x: 0.34, y: 0.18 });
    for (const desk of places.desks.slice(0, 4)) desk.blockId = places.block.id;
  }
  const others = Array.from({ length: crowd }, (_, index) => person(`Person${index} Crowd`));
  return {
    ...people,
    ...places,
    domain,
    london,
    singapore,
    floor,
    team,
    crowd: others,
    organisation: row({
      name: 'Acme',
      emailDomains: [domain],
      timezone: 'Europe/London',
      ...organisation,
    }),
    sites: [london, singapore],
    floors: [floor, singaporeFloor],
    spaces: Object.values(places).flat(),
    teams: [team],
    users: [...Object.values(people), ...others],
  };
}

/** What a person can do at one server. `via(other)` is the same person at another. */
function actionsAt({ url, clock }, company, token) {
  const client = clientFor(url, token);
  return {
    ...client,
    via: (other) => actionsAt({ url: other.url, clock }, company, token),
    book: (space, range, fields) =>
      client.post('/bookings', { spaceId: space.id, ...range, ...fields }),
    plan: (date, status, fields) =>
      client.put('/day-plans', {
        date,
        status,
        siteId: company.london.id,
        start: '09:00',
        end: '17:00',
        updatedAt: clock.now(),
        ...fields,
      }),
    planOn: async (date) =>
      (await client.get('/day-plans', { from: date, to: date })).body.items[0],
    stateOf: async (booking) => (await client.get(`/bookings/${booking.id}`)).body.state,
  };
}

/**
 * Loads a fresh company on a domain of its own, so that tests can share a server. `adjust` may
 * change its rows first. Each person comes back signed in, with the client's methods.
 */
export async function createCompany(server, { adjust, ...options } = {}) {
  const company = describeCompany(options);
  adjust?.(company);
  await loadOrganisation(server.deps.db, company);
  for (const person of company.users) {
    Object.assign(person, actionsAt(server, company, await issueToken(server.deps, person.id)));
  }
  return company;
}

/** For `adjust`: makes Cleo a lead, and the London desks two `blocks` of three. */
export function twoBlocks(company) {
  company.cleo.role = 'lead';
  company.blocks = ['North', 'Quiet'].map((zone) => {
    const block = row({ name: `${zone} Bench`, type: 'team_block', floorId: company.floor.id });
    for (const desk of company.desks) if (desk.zone === zone) desk.blockId = block.id;
    return block;
  });
  company.spaces.push(...company.blocks);
}
