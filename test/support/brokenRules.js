const HELD = "state in ('booked', 'checked_in')";
const USED = "state in ('booked', 'checked_in', 'completed')";

const overlapping = (column) => `select * from (
  select id, start_at, lag(end_at) over (partition by ${column} order by start_at) as free_from
  from bookings where ${USED}
) runs where start_at < free_from`;

/** For a company of desks and usual weeks: queries that must find nothing. They can read `clock.now`. */
export const BROKEN_RULES = {
  'a desk is booked twice': overlapping('space_id'),
  'someone has two desks at once': overlapping('owner_id'),
  'a booking is beyond the window, or too long': `
    select b.id from bookings b join booking_policies using (site_id) join sites s on s.id = site_id
    where date > (b.created_at at time zone s.timezone)::date + max_days_ahead
      or end_at - start_at > max_hours * interval '1 hour'`,
  'someone has fewer than two bookings to spare': `
    select owner_id from clock, bookings join booking_policies using (site_id)
    where ${HELD} and end_at > clock.now
    group by owner_id having count(*) > min(max_active_bookings_per_user) - 2`,
  'a booking has no office day': `
    select owner_id, date, site_id from bookings where ${HELD}
    except select user_id, date, site_id from day_plans`,
  'a site is over its capacity': `
    select date from day_plans join sites s on s.id = site_id
    group by s.id, date having count(*) > s.capacity`,
  'a desk is free while someone who could take it waits': `
    select s.name, w.date from spaces s, (
      select distinct date, tstzrange(greatest(start_at, clock.now), end_at) as hours
      from clock, waitlist where state = 'waiting' and end_at > clock.now
    ) w
    where not exists (
      select from bookings b
      where b.space_id = s.id and ${HELD} and tstzrange(b.start_at, b.end_at) && w.hours
    )`,
};
