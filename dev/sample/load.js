import { eq } from 'drizzle-orm';
import { organisations } from '../../server/db/schema/organisations.js';
import { loadOrganisation } from '../api/loadOrganisation.js';
import { COMPANIES, TIDEWATER } from './companies.js';
import { writeHistory } from './history.js';
import { lifeSteps } from './life/index.js';

export const sampleJob = {
  name: 'sample-office-life',
  cron: '*/5 * * * *',
  async run(deps) {
    for (const step of lifeSteps) await step(deps);
  },
};

export async function loadSample({ deps, signOn }) {
  for (const company of COMPANIES) {
    const loaded = await deps.db.$count(
      organisations,
      eq(organisations.id, company.organisation.id),
    );
    if (!loaded) await loadOrganisation(deps.db, company);
  }
  // On every start, since the provider's port and keys are new each time.
  await signOn.connect(deps, TIDEWATER.organisation.id);
  await sampleJob.run(deps);
  await writeHistory(deps);
}
