import { createNanoEvents } from 'nanoevents';
import { oneAtATime } from './oneAtATime.js';

const FORMAT = 1;

// These say nothing about the edit itself, so it is sent again later.
const PASSING = ['unreachable', 'signed_out', 'subscription_inactive'];

const isRefusal = ({ status, code }) =>
  status >= 400 && status < 500 && status !== 429 && !PASSING.includes(code);

export const isWaiting = (entry) => !entry.refusal;

const SUPERSEDED = { code: 'superseded', message: 'A newer change to this day was kept.' };

// The server answers an outdated edit with the newer plan. If that says the same, nothing was lost.
function lostTo(plan, edit) {
  const gist = ({ status, siteId, start, end, note }) =>
    [status, status === 'office' && siteId, start, end, note].join();
  return new Date(plan.updatedAt) > new Date(edit.updatedAt) && gist(plan) !== gist(edit);
}

function parse(stored) {
  try {
    const { format, entries } = JSON.parse(stored);
    return format === FORMAT ? entries : [];
  } catch {
    return [];
  }
}

/** A day as its owner last left it: with the latest `waiting` edit on top, or a `refused` one beside. */
export function withEdits(plan, entries) {
  const own = entries.filter(({ edit }) => edit.date === plan.date);
  const latest = own.at(-1);
  if (!latest) return plan;
  if (latest.refusal) return { ...plan, refused: latest };
  const siteId = latest.edit.status === 'office' ? latest.edit.siteId : null;
  return { ...plan, ...latest.edit, siteId, origin: 'person', confirmed: true, waiting: true };
}

/**
 * One person's day-plan edits on their way to the server, as `{ id, edit, refusal? }`.
 * `storage` has AsyncStorage's methods, and `send(edit)` gives the plan that then stands.
 */
export function createPlanQueue({ storage, userId, send }) {
  const key = `hereabouts.edits.${userId}`;
  const events = createNanoEvents();
  const outcomes = new Map();
  const inTurn = oneAtATime();
  let entries = [];
  let lastId = 0;
  let isOpen = false;
  let sending = null;

  // Each change starts from what is stored, so a failed read can never overwrite waiting edits.
  function update(change) {
    return inTurn(async () => {
      const stored = parse(await storage.getItem(key));
      const next = change(stored);
      if (next.length === 0) await storage.removeItem(key);
      else if (next !== stored) {
        await storage.setItem(key, JSON.stringify({ format: FORMAT, entries: next }));
      }
      entries = next;
      events.emit('change');
    });
  }

  const withoutRefusalOn = (date, all) =>
    all.filter((entry) => isWaiting(entry) || entry.edit.date !== date);

  async function deliver({ id, edit }) {
    const outcome = await send(edit).then(
      (plan) => (lostTo(plan, edit) ? { error: SUPERSEDED } : { plan }),
      (error) => (isRefusal(error) ? { error } : Promise.reject(error)),
    );
    if (!isOpen) return;
    if (outcomes.has(id)) outcomes.set(id, outcome);
    await update((all) => {
      const rest = all.filter((entry) => entry.id !== id);
      const editedSince = rest.some((entry) => entry.edit.date === edit.date);
      if (!outcome.error || editedSince) return rest;
      const { code, message } = outcome.error;
      return [{ id, edit, refusal: { code, message } }, ...rest];
    });
  }

  const load = () => update((stored) => stored);

  async function deliverAll() {
    try {
      await load();
      while (isOpen && entries.some(isWaiting)) await deliver(entries.find(isWaiting));
    } catch {
      // The edit stays at the head of the queue for the next flush.
    }
    sending = null;
  }

  const flush = () => (sending ??= deliverAll());

  async function add(edit) {
    let id;
    await update((all) => {
      id = lastId = Math.max(lastId, ...all.map((entry) => entry.id)) + 1;
      return [...withoutRefusalOn(edit.date, all), { id, edit }];
    });
    return id;
  }

  return {
    entries: () => entries,
    subscribe: (listener) => events.on('change', listener),
    open() {
      isOpen = true;
      return load();
    },
    /** Stops sending, and keeps what is stored for this person's next sign-in. */
    close() {
      isOpen = false;
    },
    /** Stops sending, and forgets every edit. */
    discard() {
      isOpen = false;
      return update(() => []);
    },
    /** Sends what waits, one edit at a time, until the first that fails. Never rejects. */
    flush,
    add,
    /** Adds an edit and sends it. Gives the plan, throws its refusal, or gives null if it waits. */
    async submit(edit) {
      const id = await add(edit);
      outcomes.set(id, { plan: null });
      await flush();
      const { plan, error } = outcomes.get(id);
      outcomes.delete(id);
      if (error) throw error;
      return plan;
    },
    dismissRefusal: (date) => update((all) => withoutRefusalOn(date, all)),
  };
}
