import { createHmac, randomInt } from 'node:crypto';
import { Refusal } from '@hereabouts/domain/refusal';
import { CODE_LENGTH, CODE_LIFE_MIN } from '@hereabouts/domain/schemas/account';
import { HOUR, MINUTE, shift } from '@hereabouts/domain/time';
import { counted } from '@hereabouts/domain/wording';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { signInCodes } from '../../db/schema/signIn.js';
import { change } from '../change.js';

const TRIES_PER_CODE = 5;
const WRONG_TRIES_PER_HOUR = 10;
const SENDS_PER_HOUR = 10;

const hashCode = ({ settings }, email, code) =>
  createHmac('sha256', settings.secret).update(`code:${email}:${code}`).digest('base64url');

function tooOften(record, now) {
  const minutes = Math.ceil((shift(record.hourStartedAt, HOUR) - now) / MINUTE);
  return new Refusal(
    'too_often',
    `Too many attempts. Try again in ${counted(minutes, 'minute')}.`,
    {
      status: 429,
    },
  );
}

function forCurrentHour(record, now) {
  if (shift(record.hourStartedAt, HOUR) > now) return record;
  return { ...record, hourStartedAt: now, sendsThisHour: 0, wrongTriesThisHour: 0 };
}

const save = (db, record) =>
  db.update(signInCodes).set(record).where(eq(signInCodes.email, record.email));

/** Makes a code, which replaces any earlier one for the address. */
export function issueCode(ctx, email) {
  return change(ctx, async ({ db, now }) => {
    const [stored] = await db
      .insert(signInCodes)
      .values({ email, hourStartedAt: now })
      .onConflictDoUpdate({ target: signInCodes.email, set: { email } })
      .returning();
    const record = forCurrentHour(stored, now);
    if (record.sendsThisHour >= SENDS_PER_HOUR) throw tooOften(record, now);
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
    await save(db, {
      ...record,
      codeHash: hashCode(ctx, email, code),
      expiresAt: shift(now, CODE_LIFE_MIN * MINUTE),
      wrongTries: 0,
      sendsThisHour: record.sendsThisHour + 1,
    });
    return code;
  });
}

/** A send that failed does not count, or an outage would lock people out for an hour after it. */
export const refundSend = ({ db }, email) =>
  db
    .update(signInCodes)
    .set({ sendsThisHour: sql`${signInCodes.sendsThisHour} - 1` })
    .where(and(eq(signInCodes.email, email), gt(signInCodes.sendsThisHour, 0)));

/** Uses up a code. The refusal is returned, not thrown, so that a wrong try stays counted. */
export function redeemCode(ctx, email, code) {
  return change(ctx, async ({ db, now }) => {
    const [stored] = await db
      .select()
      .from(signInCodes)
      .where(eq(signInCodes.email, email))
      .for('update');
    const record = stored && forCurrentHour(stored, now);
    if (record?.wrongTriesThisHour >= WRONG_TRIES_PER_HOUR) return tooOften(record, now);
    if (!record?.codeHash || record.expiresAt <= now || record.wrongTries >= TRIES_PER_CODE) {
      return new Refusal('code_expired', 'That code no longer works. Ask for a new one.', {
        status: 401,
      });
    }
    if (record.codeHash === hashCode(ctx, email, code)) {
      await save(db, { ...record, codeHash: null });
      return null;
    }
    await save(db, {
      ...record,
      wrongTries: record.wrongTries + 1,
      wrongTriesThisHour: record.wrongTriesThisHour + 1,
    });
    return new Refusal('wrong_code', "That code isn't right. Check it and try again.", {
      status: 401,
    });
  });
}

export const forgetOldCodes = ({ db, clock }) =>
  db.delete(signInCodes).where(lt(signInCodes.hourStartedAt, shift(clock.now(), -2 * HOUR)));
