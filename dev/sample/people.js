import { chance, idFor } from './stable.js';
import { LONDON, SINGAPORE } from './workplace.js';

// The first of each team is its lead. `days` are the weekdays on which it mostly comes in.
const TEAMS = [
  {
    name: 'Product',
    site: LONDON,
    zone: 'North',
    days: [2, 3],
    people:
      'Jonas Lind, Maya Okafor, Priya Rao, Sara Kaya, Felix Brandt, Niamh Doyle, Kofi Mensah, Elena Petrova',
  },
  {
    name: 'Platform',
    site: LONDON,
    zone: 'Quiet',
    days: [2, 4],
    people:
      'Ingrid Solberg, Tomás Alves, Zoë Müller, Ravi Menon, Oscar Whitfield, Hana Sato, Mateusz Nowak, Leila Haddad, Callum Reid, Yusuf Demir',
  },
  {
    name: 'Design',
    site: LONDON,
    zone: 'Studio',
    days: [1, 2, 4],
    people:
      'Chloé Marchand, Wen Chao, Idris Bello, Freya Holm, Luca Ferraro, Anika Shah, Theo Baptiste',
  },
  {
    name: 'Sales',
    site: LONDON,
    zone: 'Terrace',
    days: [1, 3, 4],
    people:
      "Marcus Adeyemi, Siobhán O'Neill, Diego Ramírez, Tessa de Vries, Omar Farouk, Grace Kim, Henrik Dahl, Bianca Costa, Jamal Wright",
  },
  {
    name: 'Finance',
    site: LONDON,
    zone: 'Quiet',
    days: [1, 3, 5],
    people: 'Ruth Goldberg, Viktor Horvat, Aisha Noor, Ben Calloway, Inès Moreau, Dev Patel',
  },
  {
    name: 'Workplace',
    site: LONDON,
    zone: 'North',
    days: [1, 2, 4, 5],
    people: 'Paula Santos, Amara Eze, Connor Blake, Mira Novak, Sam Fletcher, Esther Owusu',
  },
  {
    name: 'Asia Pacific',
    site: SINGAPORE,
    zone: 'Garden',
    days: [1, 2, 4],
    people: 'Arjun Nair, Mei Tan, Farah Ismail, Jun Lim, Linh Nguyễn, Daniel Goh, Putri Wijaya',
  },
  {
    name: 'Support',
    site: SINGAPORE,
    zone: 'Harbour',
    days: [2, 3, 5],
    people:
      'Cheryl Ong, Hafiz Rahman, Kavya Pillai, Minjun Park, Rachel Teo, Somchai Wong, Isabel Cruz',
  },
];

const FAVOURITES = {
  'Maya Okafor': ['Jonas Lind', 'Priya Rao', 'Tomás Alves', 'Wen Chao', 'Sara Kaya'],
  'Jonas Lind': ['Maya Okafor', 'Ingrid Solberg', 'Chloé Marchand', 'Priya Rao'],
  'Amara Eze': ['Paula Santos', 'Connor Blake', 'Ruth Goldberg'],
  'Mei Tan': ['Arjun Nair', 'Farah Ismail', 'Kavya Pillai', 'Maya Okafor'],
};

const HOURS = [
  ['08:30', '16:30'],
  ['09:00', '17:00'],
  ['09:00', '17:00'],
  ['09:30', '18:00'],
];

function personIn(team, name, index) {
  const mailbox = name.split(' ')[0].normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
  const [defaultStart, defaultEnd] =
    HOURS[name in FAVOURITES ? 1 : Math.floor(chance(name) * HOURS.length)];
  const teamRole = index === 0 ? 'lead' : 'employee';
  return {
    id: idFor(name),
    name,
    email: `${mailbox}@larkspur.example`,
    role: name === 'Amara Eze' ? 'admin' : teamRole,
    teamId: idFor(team.name),
    favouriteIds: FAVOURITES[name]?.map((favourite) => idFor(favourite)),
    preference: {
      defaultSiteId: team.site.id,
      deskFeatures: ['Standing', 'Two screens'],
      defaultStart,
      defaultEnd,
    },
    habits: team,
  };
}

export const users = TEAMS.flatMap((team) =>
  team.people.split(', ').map((name, index) => personIn(team, name, index)),
);

export const teams = TEAMS.map(({ name, people }) => ({
  id: idFor(name),
  name,
  leadId: idFor(people.split(', ')[0]),
}));
