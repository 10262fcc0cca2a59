import { DEFAULT_PREFERENCE } from '@hereabouts/domain/model';
import { Refusal } from '@hereabouts/domain/refusal';
import { eq } from 'drizzle-orm';
import { preferences, users } from '../db/schema/people.js';
import { change } from './change.js';
import { lapseGeofenceArrivals } from './entry/arrivals.js';
import { lockPeople } from './locks.js';
import { markRosterChanged } from './people/cards.js';
import { describeSites, findSite } from './sites.js';

/** A person as they see themselves. */
export function presentUser({ id, orgId, name, needsName, email, role, teamId, avatarUrl }) {
  return { id, orgId, name, needsName, email, role, teamId, avatarUrl };
}

export async function getAccount(ctx) {
  const { organisation, preference, signedInUntil } = ctx.caller;
  return {
    user: presentUser(ctx.caller),
    organisation: { id: organisation.id, name: organisation.name, timezone: organisation.timezone },
    preference,
    signedInUntil,
    sites: await describeSites(ctx),
  };
}

export function editProfile(ctx, { name }) {
  return change(ctx, async (tx) => {
    const [user] = await tx.db
      .update(users)
      .set({ name, needsName: false })
      .where(eq(users.id, ctx.caller.id))
      .returning();
    await markRosterChanged(tx);
    return presentUser(user);
  });
}

export function editPreference(ctx, fields) {
  return change(ctx, async (tx) => {
    const [person] = await lockPeople(tx, [ctx.caller.id]);
    // Read once the lock is held, or an edit that was waited for would be overwritten.
    const [stored] = await tx.db
      .select()
      .from(preferences)
      .where(eq(preferences.userId, person.id));
    const next = { ...DEFAULT_PREFERENCE, ...stored, ...fields, userId: person.id };
    if (next.defaultStart >= next.defaultEnd) {
      throw new Refusal('empty_range', 'The end must be after the start.');
    }
    if (fields.defaultSiteId) await findSite(tx, fields.defaultSiteId);
    if (fields.autoCheckIn === false) await lapseGeofenceArrivals(tx, person.id);
    await tx.db
      .insert(preferences)
      .values(next)
      .onConflictDoUpdate({ target: preferences.userId, set: next });
    return next;
  });
}
