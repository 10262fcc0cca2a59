import { teams, users } from './people.js';
import { idFor } from './stable.js';
import { floors, sites, spaces } from './workplace.js';

const organisation = (name, domain, rest) => ({
  id: idFor(name),
  name,
  emailDomains: [domain],
  timezone: 'Europe/London',
  ...rest,
});

export const LARKSPUR = {
  organisation: organisation('Larkspur', 'larkspur.example'),
  sites,
  floors,
  spaces,
  teams,
  users,
};

export const COMPANIES = [
  LARKSPUR,
  {
    organisation: organisation('Lapsed Ltd', 'lapsed.example', { subscriptionActive: false }),
    sites: [{ name: 'Old Mill' }],
    users: [{ name: 'Lee Carter', email: 'lee@lapsed.example', role: 'admin' }],
  },
  {
    organisation: organisation('Newco', 'newco.example'),
    users: [{ name: 'Noor Aziz', email: 'noor@newco.example', role: 'admin' }],
  },
];
