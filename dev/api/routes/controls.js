import { Refusal } from '@hereabouts/domain/refusal';
import { instant } from '@hereabouts/domain/schemas/common';
import * as z from 'zod';
import { recurringJobs } from '../../../server/jobs/index.js';
import { MAIL_JOB } from '../../../server/services/notices/mail.js';
import { companyDescription } from '../companyDescription.js';
import { loadOrganisation } from '../loadOrganisation.js';

const NULL_OR_FAILED_CHECK = ['23502', '23514'];

function refuseBadRow(error) {
  if (!NULL_OR_FAILED_CHECK.includes(error.cause?.code)) throw error;
  const { table, message } = error.cause;
  throw new Refusal('invalid', message, { status: 400, fields: { [table]: message } });
}

export default [
  {
    route: 'POST /dev/organisations',
    body: companyDescription,
    handle: ({ db }, { body }) => loadOrganisation(db, body).catch(refuseBadRow),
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
      // The later jobs store notices too, and the caller may look for their mail at once.
      deps.promptJobs.runSoon(MAIL_JOB);
      await deps.promptJobs.finished(MAIL_JOB);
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
