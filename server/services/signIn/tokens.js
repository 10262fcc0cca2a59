import { DEFAULT_PREFERENCE } from '@hereabouts/domain/model';
import { Refusal } from '@hereabouts/domain/refusal';
import { DAY, HOUR, shift } from '@hereabouts/domain/time';
import { and, eq, getTableColumns, lte, not, or } from 'drizzle-orm';
import { asked, batchedRead } from '../../db/batched.js';
import { given, isAnyOf, prepared } from '../../db/prepared.js';
import { relay } from '../../db/relay.js';
import { organisations } from '../../db/schema/organisations.js';
import { preferences, users } from '../../db/schema/people.js';
import { signInTokens } from '../../db/schema/signIn.js';
import { hashSecret, randomSecret } from '../secrets.js';
import { subscriptionInactive } from './admission.js';

const IDLE_LIFE = 30 * DAY;
const TOTAL_LIFE = 90 * DAY;

const cutoffs = (now) => ({ idleSince: shift(now, -IDLE_LIFE), issuedBy: shift(now, -TOTAL_LIFE) });

const hasLapsed = ({ idleSince, issuedBy }) =>
  or(lte(signInTokens.lastUsedAt, idleSince), lte(signInTokens.createdAt, issuedBy));

const isLive = (value) =>
  and(users.active, not(hasLapsed({ idleSince: value('idleSince'), issuedBy: value('issuedBy') })));

const selectBearer = batchedRead('bearer', {
  types: { tokenHash: 'text', idleSince: 'timestamptz', issuedBy: 'timestamptz' },
  fields: {
    createdAt: signInTokens.createdAt,
    lastUsedAt: signInTokens.lastUsedAt,
    caller: { ...getTableColumns(users), organisation: organisations, preference: preferences },
  },
  from: (select) =>
    select
      .from(signInTokens)
      .innerJoin(users, eq(users.id, signInTokens.userId))
      .innerJoin(organisations, eq(organisations.id, users.orgId))
      .leftJoin(preferences, eq(preferences.userId, users.id))
      .where(and(eq(signInTokens.tokenHash, asked('tokenHash')), isLive(asked))),
  // Until every call that has arrived has been read.
  gatherUntil: setImmediate,
});

export async function issueToken({ db, clock }, userId) {
  const token = randomSecret();
  const now = clock.now();
  await db
    .insert(signInTokens)
    .values({ tokenHash: hashSecret(token), userId, createdAt: now, lastUsedAt: now });
  return token;
}

/** The caller behind a token. Read afresh each time, so that sign-out takes effect at once. */
export async function identify({ db, clock }, token = '') {
  const now = clock.now();
  const tokenHash = hashSecret(token);
  const [found] = await selectBearer(db, { tokenHash, ...cutoffs(now) });
  if (!found) throw new Refusal('signed_out', 'Please sign in again.', { status: 401 });
  const { caller, createdAt, lastUsedAt } = found;
  if (!caller.organisation.subscriptionActive) throw subscriptionInactive();
  // To the hour is close enough for 30 days, and spares a write on every call.
  if (now - lastUsedAt > HOUR) {
    await db
      .update(signInTokens)
      .set({ lastUsedAt: now })
      .where(eq(signInTokens.tokenHash, tokenHash));
  }
  caller.preference ??= { ...DEFAULT_PREFERENCE, userId: caller.id };
  return Object.assign(caller, { tokenHash, signedInUntil: shift(createdAt, TOTAL_LIFE) });
}

const selectAdmitted = prepared('admitted', (db) =>
  db
    .select({ tokenHash: signInTokens.tokenHash })
    .from(signInTokens)
    .innerJoin(users, eq(users.id, signInTokens.userId))
    .innerJoin(organisations, eq(organisations.id, users.orgId))
    .where(
      and(
        isAnyOf(signInTokens.tokenHash, 'tokenHashes'),
        isLive(given),
        organisations.subscriptionActive,
      ),
    ),
);

/** Those of these sign-ins that `identify` would still accept. */
export async function stillAdmitted({ db, clock }, tokenHashes) {
  const rows = await selectAdmitted(db, { tokenHashes, ...cutoffs(clock.now()) });
  return new Set(rows.map(({ tokenHash }) => tokenHash));
}

export async function revokeToken({ db }, token = '') {
  const { rowCount } = await db
    .delete(signInTokens)
    .where(eq(signInTokens.tokenHash, hashSecret(token)));
  if (rowCount === 0)
    throw new Refusal('signed_out', 'You are already signed out.', { status: 401 });
  await relay(db, [{ type: 'recheck' }]);
}

export const forgetLapsedTokens = ({ db, clock }) =>
  db.delete(signInTokens).where(hasLapsed(cutoffs(clock.now())));
