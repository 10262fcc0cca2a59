import { rankedBy } from './ranking.js';
import { teamToSeat } from './teamBlocks.js';
import { isWeekend } from './time.js';
import { counted } from './wording.js';

/** One that holds everyone, else the largest; then the one among teammates, then the smallest. */
function bestBlock(blocks, seatsNeeded, teamZones) {
  const [best] = rankedBy(
    blocks.filter(({ capacity }) => capacity > 1),
    ({ capacity, zone, name }) => [
      Math.max(seatsNeeded - capacity, 0),
      -teamZones.filter((other) => other && other === zone).length,
      capacity,
      name,
    ],
  );
  return best ?? null;
}

function obstacleOf({ leadIsOff, unseated, block, newcomers, placesLeft }) {
  if (leadIsOff) return { code: 'day_off', message: "You're off" };
  if (unseated.length === 0) return { code: 'seated', message: 'Nobody else needs a desk' };
  if (!block) return { code: 'no_block', message: 'No block is free' };
  if (newcomers <= placesLeft) return null;
  const message = placesLeft > 0 ? `Only ${counted(placesLeft, 'place')} left` : 'Site full';
  return { code: 'site_full', message };
}

/**
 * How a date would do as a team day at a site. `team` are the lead's colleagues with their `days`,
 * `plan` is the lead's own, and `blocks` are those free, each with its free desks as `capacity`.
 */
export function weighTeamDay({ date, siteId, team, plan, blocks, placesLeft }) {
  const dayOf = (person) => person.days.find((day) => day.date === date);
  const isIn = (person) => dayOf(person).siteId === siteId;
  const inOffice = team.filter(isIn);
  const seatsFor = (capacity) => teamToSeat(team, date, { siteId, capacity });
  const unseated = seatsFor(Infinity).attendees;
  const zones = inOffice.map((person) => dayOf(person).zone);
  const block = bestBlock(blocks, unseated.length + 1, zones);
  const { attendees, note } = seatsFor(block?.capacity ?? 0);
  const newcomers = attendees.filter((one) => !isIn(one)).length + Number(plan.siteId !== siteId);
  const sitsApart = (person) =>
    dayOf(person).hasDesk && !(block?.zone && block.zone === dayOf(person).zone);
  const leadIsOff = plan.status === 'off';
  return {
    date,
    inOffice,
    off: team.filter((person) => dayOf(person).status === 'off'),
    away: team.filter((person) => dayOf(person).siteId && !isIn(person)),
    apart: inOffice.filter(sitsApart),
    leadIsIn: plan.siteId === siteId,
    block,
    attendees,
    note,
    desksShort: unseated.length - attendees.length,
    obstacle: obstacleOf({ leadIsOff, unseated, block, newcomers, placesLeft }),
  };
}

// The block brings in someone who is remote, but not someone who is off, abroad or seated apart.
function scoreOf({ inOffice, leadIsIn, off, away, apart }) {
  const together = inOffice.length - apart.length + Number(leadIsIn);
  return together - apart.length - 2 * (off.length + away.length);
}

/** Best first: days on which a block seats everyone, then some, then days that cannot be booked. */
export const rankTeamDays = (days, teamSize) =>
  rankedBy(
    days.filter(({ date, inOffice }) => !isWeekend(date) || inOffice.length > teamSize / 2),
    (day) => [Boolean(day.obstacle), !day.obstacle && day.desksShort > 0, -scoreOf(day), day.date],
  );
