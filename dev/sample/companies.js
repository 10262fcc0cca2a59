import { teams, users } from './people.js';
import { resources, services } from './services.js';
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
  services,
  resources,
};

/** Signs in through the dev identity provider. */
export const TIDEWATER = {
  organisation: organisation('Tidewater', 'tidewater.example'),
  sites: [
    {
      name: 'Custom House',
      entryMode: 'none',
      gateInstructions: 'Ring the bell on Dock Road, and reception will let you in.',
    },
  ],
  floors: [{ name: 'First floor' }],
  spaces: [1, 2, 3, 4].map((number) => ({
    name: `C-0${number}`,
    x: 0.01 + number * 0.11,
    y: 0.13,
  })),
  users: [{ name: 'Sam Whitlock', email: 'sam@tidewater.example', role: 'admin' }],
};

export const COMPANIES = [
  LARKSPUR,
  TIDEWATER,
  {
    organisation: organisation('Fieldwork', 'fieldwork.example', { codeChannel: 'sms' }),
    sites: [{ name: 'The Depot', requiresBooking: false }],
    users: [
      {
        name: 'Rosa Quinn',
        email: 'rosa@fieldwork.example',
        phone: '+447700900123',
        role: 'admin',
      },
    ],
  },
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
