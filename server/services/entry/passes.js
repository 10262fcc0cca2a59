import { Refusal } from '@hereabouts/domain/refusal';
import { PASS_LIFE_MS } from '@hereabouts/domain/schemas/entry';
import { DAY, dateIn, shift } from '@hereabouts/domain/time';
import { dotted, weekdayName } from '@hereabouts/domain/wording';
import { lt } from 'drizzle-orm';
import { entryPasses } from '../../db/schema/entry.js';
import { change } from '../change.js';
import { readComingDays, readPlan } from '../dayPlans/read.js';
import { lockPeople } from '../locks.js';
import { listSites } from '../sites.js';
import { recordArrival } from './arrivals.js';
import { findGuardedSite } from './gateKeys.js';
import { readPass, writePass } from './passToken.js';

const REASONS = {
  invalid: "This isn't a valid entry pass.",
  wrong_site: 'This pass is for another site.',
  expired: 'This pass has expired. Ask for the live code in the app.',
  deactivated: 'This account has been deactivated.',
  no_office_plan: "Today isn't an office day here for this person.",
  already_used: 'This code has been used. The app shows a new one every 30 seconds.',
};

const turnAway = (reason) => ({ admitted: false, reason, message: REASONS[reason] });

export async function issuePass(ctx) {
  const { sites, plans } = await readComingDays(ctx);
  const [{ siteId, date }] = plans;
  const site = sites.find(({ id }) => id === siteId);
  if (!site) {
    throw new Refusal('no_office_plan', 'You get a pass on days when you work in the office.');
  }
  if (site.entryMode === 'none') {
    throw new Refusal('no_pass_needed', `${site.name} doesn't use entry passes.`);
  }
  const now = ctx.clock.now();
  // The gate goes by the site's own date, so it would turn this pass away.
  const dateThere = dateIn(now, site.timezone);
  if (dateThere !== date) {
    throw new Refusal(
      'no_office_plan',
      `It's ${weekdayName(dateThere)} at ${site.name}, and your pass is for ${weekdayName(date)}.`,
    );
  }
  const expiresAt = shift(now, PASS_LIFE_MS);
  const token = writePass(ctx, { userId: ctx.caller.id, siteId, expiresAt });
  return { token, expiresAt, siteId, date };
}

/** `pass` is left out when reception has recognised the person instead. */
async function admit(tx, person, site, pass) {
  if (!person?.active) return turnAway('deactivated');
  const date = dateIn(tx.now, site.timezone);
  if ((await readPlan(tx, person, date)).siteId !== site.id) return turnAway('no_office_plan');
  if (pass) {
    const { rowCount } = await tx.db
      .insert(entryPasses)
      .values({ ...pass, date })
      .onConflictDoNothing();
    if (rowCount === 0) return turnAway('already_used');
  } else {
    const summary = `Without a pass, at ${dotted(site.name, tx.gate?.name)}`;
    tx.log('person.admitted', { personId: person.id, summary });
  }
  await recordArrival(tx, person, site, pass ? 'gate' : 'reception');
  return {
    admitted: true,
    person: { id: person.id, name: person.name, avatarUrl: person.avatarUrl },
  };
}

async function admitByPass(tx, pass, site) {
  if (pass.expiresAt <= tx.now) return turnAway('expired');
  const [person] = await lockPeople(tx, [pass.userId]).catch((error) => {
    // Erased since the pass was made.
    if (error.code === 'not_found') return [];
    throw error;
  });
  return admit(tx, person, site, pass);
}

export const admitWithoutPass = (ctx, siteId, userId) =>
  change(ctx, async (tx) => {
    const site = await findGuardedSite(tx, siteId);
    const [person] = await lockPeople(tx, [userId]);
    return admit(tx, person, site);
  });

/** Takes the context that `identifyGate` gives. A bad pass is an answer, not an error. */
export async function verifyPass(ctx, { token, siteId }) {
  const site = await findGuardedSite(ctx, siteId);
  const pass = readPass(ctx, token);
  if (!pass) return turnAway('invalid');
  if (pass.siteId !== siteId) {
    const isOurs = (await listSites(ctx)).some(({ id }) => id === pass.siteId);
    return turnAway(isOurs ? 'wrong_site' : 'invalid');
  }
  return change(ctx, (tx) => admitByPass(tx, { ...pass, token }, site));
}

export const forgetUsedPasses = ({ db, clock }) =>
  db.delete(entryPasses).where(lt(entryPasses.expiresAt, shift(clock.now(), -DAY)));
