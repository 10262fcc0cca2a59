import { addDays, dateIn, weekOf } from '@hereabouts/domain/time';
import { closeSite } from '../../../server/services/admin/sites/closures.js';
import { listSites } from '../../../server/services/sites.js';
import { actingAs, unlessRefused } from '../acting.js';
import { LARKSPUR } from '../companies.js';
import { LONDON } from '../workplace.js';

const FRIDAY_AFTER_NEXT = 18;

/** The year's end at every site, and building work in London on a Friday soon. */
export default async function closeSites(deps) {
  const ctx = actingAs(
    deps,
    LARKSPUR.users.find(({ role }) => role === 'admin'),
  );
  for (const site of await listSites(ctx)) {
    const today = dateIn(deps.clock.now(), site.timezone);
    const isSample = LARKSPUR.sites.some(({ id }) => id === site.id);
    if (!isSample || site.closures.length > 0) continue;
    const year = Number(today.slice(0, 4));
    const friday = addDays(weekOf(today).from, FRIDAY_AFTER_NEXT);
    const closures = [
      { startDate: `${year}-12-25`, endDate: `${year + 1}-01-01`, reason: 'Year-end break' },
      ...(site.id === LONDON.id
        ? [{ startDate: friday, endDate: friday, reason: 'Electrical testing' }]
        : []),
    ];
    for (const closure of closures) await closeSite(ctx, site.id, closure).catch(unlessRefused);
  }
}
