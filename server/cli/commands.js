import { email, name } from '@hereabouts/domain/schemas/common';
import { isTimezone } from '@hereabouts/domain/time';
import { counted } from '@hereabouts/domain/wording';
import * as z from 'zod';
import {
  appointAdmin,
  createOrganisation,
  listOrganisations,
  setDomains,
  setSubscription,
  switchOffSignOn,
} from '../services/organisations.js';

const BAD_DOMAIN = 'Enter a domain such as acme.com.';
const domain = z.string(BAD_DOMAIN).trim().toLowerCase().regex(z.regexes.domain, BAD_DOMAIN);
const domains = z
  .string(BAD_DOMAIN)
  .transform((list) => list.split(','))
  .pipe(z.array(domain))
  .transform((list) => [...new Set(list)]);

const domainOf = (address) => address.split('@')[1];

/** Each has a zod schema for each of its `--options`, and `run` gives the text to print. */
export const COMMANDS = {
  create: {
    usage:
      '--name "Acme" --admin ada@acme.com --admin-name "Ada Byron"\n      [--domains acme.com,acme.org] [--timezone Europe/London]',
    options: {
      name,
      admin: email,
      'admin-name': name,
      domains: domains.optional(),
      timezone: z.string().refine(isTimezone, 'Enter a zone such as Europe/London.').default('UTC'),
    },
    async run(deps, given) {
      await createOrganisation(deps, {
        name: given.name,
        timezone: given.timezone,
        emailDomains: given.domains ?? [domainOf(given.admin)],
        admin: { email: given.admin, name: given['admin-name'] },
      });
      return `Created ${given.name}, in ${given.timezone}. ${given.admin} can now sign in at /admin.`;
    },
  },
  list: {
    usage: '',
    options: {},
    async run(deps) {
      const lines = (await listOrganisations(deps)).map((each) =>
        [
          each.name,
          each.emailDomains.join(','),
          counted(each.people, 'person', 'people'),
          `subscription ${each.subscriptionActive ? 'on' : 'off'}`,
        ].join('\t'),
      );
      return lines.join('\n') || 'There are no organisations yet.';
    },
  },
  domains: {
    usage: '--org acme.com --set acme.com,acme.org',
    options: { org: domain, set: domains },
    run: (deps, { org, set }) => setDomains(deps, org, set),
  },
  subscription: {
    usage: '--org acme.com --set on|off',
    options: { org: domain, set: z.enum(['on', 'off'], 'Choose on or off.') },
    run: (deps, { org, set }) => setSubscription(deps, org, set === 'on'),
  },
  'sso-off': {
    usage: '--org acme.com',
    options: { org: domain },
    run: (deps, { org }) => switchOffSignOn(deps, org),
  },
  admin: {
    usage: '--email grace@acme.com --name "Grace Hopper"',
    options: { email, name },
    run: (deps, person) => appointAdmin(deps, domainOf(person.email), person),
  },
};
