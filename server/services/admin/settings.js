import { historySpan } from '@hereabouts/domain/history';
import { Refusal } from '@hereabouts/domain/refusal';
import { fullDate } from '@hereabouts/domain/wording';
import { eq } from 'drizzle-orm';
import { organisations } from '../../db/schema/organisations.js';
import { change } from '../change.js';
import { countOldHistory } from './history.js';

const SUMMARIES = {
  name: (name) => `The name is now ${name}`,
  timezone: (zone) => `The time zone is now ${zone}`,
  invitedOnly: (on) => `${on ? 'Only invited people' : 'Anyone with a work address'} may join`,
  codeChannel: (channel) => `Sign-in codes go by ${channel === 'sms' ? 'text message' : 'e-mail'}`,
  timeOffNeedsApproval: (on) => `Time off ${on ? 'needs approval' : 'is approved at once'}`,
  historyDays: (days) => `History is kept ${historySpan(days)}`,
  checklistHidden: (on) => `The set-up checklist is ${on ? 'hidden' : 'shown'}`,
};

const present = (ctx, organisation) => ({ ...organisation, canSendTexts: Boolean(ctx.sms) });

export const readSettings = (ctx) => present(ctx, ctx.caller.organisation);

const keepsLess = (after, before) =>
  (after.historyDays ?? Infinity) < (before.historyDays ?? Infinity);

export const editSettings = (ctx, { deleteHistory, ...fields }) =>
  change(ctx, async (tx) => {
    const ours = eq(organisations.id, tx.orgId);
    const [before] = await tx.db.select().from(organisations).where(ours).for('no key update');
    const after = { ...before, ...fields };
    if (keepsLess(after, before) && !deleteHistory) {
      const old = await countOldHistory(tx, after);
      const message = `History from before ${fullDate(old.before)} will be deleted for good.`;
      throw new Refusal('confirm_deletion', message, old);
    }
    const changed = Object.keys(fields).filter((field) => after[field] !== before[field]);
    if (changed.length > 0) await tx.db.update(organisations).set(fields).where(ours);
    for (const field of changed)
      tx.log('settings.changed', { summary: SUMMARIES[field](after[field]) });
    return present(tx, after);
  });
