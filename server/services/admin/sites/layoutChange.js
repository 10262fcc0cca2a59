import { LAYOUT_TOPIC } from '@hereabouts/domain/liveTopics';
import { fieldRefusal } from '@hereabouts/domain/refusal';
import { waitForTurn } from '../../../db/fragments.js';
import { change } from '../../change.js';
import { markLayoutChanged } from '../../layout.js';
import { revisitUsualWeeks } from '../../usualWeek/marks.js';
import { SERVE_WAITLIST } from '../../waitlist/entries.js';

/**
 * A change to sites, floors or spaces. They run one at a time in an organisation, ahead of every
 * other lock, so that what one has read of the layout stays true. Usual weeks and the waitlist
 * then use what it has opened up, unless it is `minor`.
 */
export const layoutChange = (ctx, work, { minor } = {}) =>
  change(ctx, async (tx) => {
    await waitForTurn(tx.db, 'layout', tx.orgId);
    const result = await work(tx);
    if (!minor) {
      await revisitUsualWeeks(tx);
      tx.runSoon(SERVE_WAITLIST);
      tx.stale(LAYOUT_TOPIC);
    }
    await markLayoutChanged(tx);
    return result;
  });

export const nameKey = (name) => name.normalize().toLowerCase();

export function requireFreeName({ id, name }, siblings, noun) {
  if (siblings.some((other) => other.id !== id && nameKey(other.name) === nameKey(name))) {
    throw fieldRefusal('duplicate', 'name', `There is already a ${noun} named ${name}.`);
  }
}
