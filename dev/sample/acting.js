import { Refusal } from '@hereabouts/domain/refusal';
import { LARKSPUR } from './companies.js';

export const personCalled = (name) => LARKSPUR.users.find((person) => person.name === name);

/** A context in which a sample person does something themselves, at `when`. */
export const actingAs = (deps, person, when = deps.clock.now()) => ({
  ...deps,
  clock: { now: () => when },
  caller: { ...person, organisation: { ...LARKSPUR.organisation, timeOffNeedsApproval: true } },
  orgId: LARKSPUR.organisation.id,
});

/** The sample obeys the real rules, and gives way to whatever a developer has done by hand. */
export function unlessRefused(error) {
  if (!(error instanceof Refusal)) throw error;
}
