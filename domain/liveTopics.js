// A topic names something that can go stale. Events carry a topic and never the data itself.
import { weekOf } from './time.js';

export const MAX_WATCHED = 32;

/** A person's own data. Their sockets always get it, and nobody else can watch it. */
export const personTopic = (userId) => `person:${userId}`;

export const isPersonTopic = (topic) => topic.startsWith('person:');

/** The organisation's sites, floors and spaces. All its sockets get it. */
export const LAYOUT_TOPIC = 'layout';

export const colleagueTopic = (userId) => `colleague:${userId}`;

export const dayTopic = (date) => `day:${date}`;

export const weekTopic = (date) => `week:${weekOf(date).from}`;

/** `placeId` is a site's or a floor's. */
export const spacesTopic = (placeId, date) => `spaces:${placeId}:${date}`;

export const planTopics = (userId, { date }) => [
  personTopic(userId),
  colleagueTopic(userId),
  dayTopic(date),
  weekTopic(date),
];

export const bookingTopics = (booking) => [
  // Colleagues see the zone in which someone has booked.
  ...planTopics(booking.ownerId, booking),
  ...booking.attendeeIds.map(personTopic),
  spacesTopic(booking.siteId, booking.date),
  spacesTopic(booking.space.floorId, booking.date),
];

/**
 * Runs `refetch` at a random moment within the spread that an event gives, and once for all the
 * events that come before that moment.
 */
export function spreadRefetches(refetch) {
  let timer;
  let dueAt = Infinity;
  return {
    plan({ spreadMs }) {
      if (dueAt <= Date.now() + spreadMs) return;
      const wait = Math.random() * spreadMs;
      dueAt = Date.now() + wait;
      clearTimeout(timer);
      timer = setTimeout(() => {
        dueAt = Infinity;
        refetch();
      }, wait);
    },
    stop: () => clearTimeout(timer),
  };
}
