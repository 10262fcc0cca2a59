import { describeFeed, issueFeed } from '../../../server/services/calendar/address.js';
import { actingAs } from '../acting.js';
import { LARKSPUR } from '../companies.js';
import { TEST_LOGINS } from '../logins.js';

/** The lead already has a feed, so that Settings shows it both on and, for the others, off. */
export default async function switchOnFeed(deps) {
  const ctx = actingAs(
    deps,
    LARKSPUR.users.find(({ email }) => email === TEST_LOGINS[1].email),
  );
  if (!(await describeFeed(ctx)).active) await issueFeed(ctx);
}
