import { instant } from '@hereabouts/domain/schemas/common';
import * as z from 'zod';
import { recurringJobs } from '../../../server/jobs/index.js';
import { loadOrganisation } from '../loadOrganisation.js';

export default [
  {
    route: 'POST /dev/organisations',
    body: z.looseObject({ organisation: z.looseObject({}) }),
    handle: ({ db }, { body }) => loadOrganisation(db, body),
  },
  {
    route: 'GET /dev/mail',
    query: z.object({ to: z.string().optional(), limit: z.coerce.number().optional() }),
    handle: ({ mailCatcher }, { query }) => ({
      items: mailCatcher.mailTo(query.to).slice(0, query.limit),
    }),
  },
  {
    route: 'PUT /dev/clock',
    body: z.object({ now: instant.nullable() }),
    handle({ clock }, { body }) {
      clock.moveTo(body.now);
      return { now: clock.now() };
    },
  },
  {
    route: 'POST /dev/jobs',
    async handle(deps) {
      for (const job of recurringJobs) await job.run(deps);
      return { ran: recurringJobs.map(({ name }) => name) };
    },
  },
  {
    route: 'PUT /dev/faults',
    body: z.object({
      path: z.string(),
      method: z.string().optional(),
      reply: z.literal([409, 403, 500, 'timeout']),
      times: z.int().min(0).default(1),
    }),
    handle({ faults }, { body }) {
      faults.set(body);
      return body;
    },
  },
];
