import assert from 'node:assert/strict';

const SCOPE = `
  booked as (
    select b.*, s.type, s.capacity, tstzrange(start_at, end_at) as hours
    from bookings b join spaces s on s.id = space_id where b.org_id = $1
  ),
  active as (select * from booked where state in ('booked', 'checked_in') and end_at > $2),
  plans as (select p.* from day_plans p join users u on u.id = user_id where org_id = $1),
  leave as (
    select user_id, day::date as date, half, split_at
    from time_off, generate_series(start_date::timestamp, end_date, '1 day') day
    where org_id = $1 and state in ('pending', 'approved')
  ),
  days_off as (
    select user_id, date from leave group by 1, 2 having count(*) > 1 or bool_or(half is null)
  ),
  places as (select * from sites join booking_policies on site_id = id where org_id = $1),
  leavers as (select id from users where org_id = $1 and not active)`;

/** Queries that find nothing in any company, whatever its people and the jobs have done. */
const BREACHES = {
  'a space is booked twice': `
    select a.id from active a join active b using (space_id)
    where a.id < b.id and a.hours && b.hours`,
  'someone has two desks at once': `
    select a.id from active a join active b using (owner_id, type)
    where type = 'desk' and a.id < b.id and a.hours && b.hours`,
  'someone is over their limit': `
    select owner_id from active where block_booking_id is null group by 1
    having count(*) > (select max(max_active_bookings_per_user) from places)`,
  'a room is over its capacity': `
    select id from active where type = 'room' and cardinality(attendee_ids) >= capacity`,
  'a site is over its capacity': `
    select date from plans join places using (site_id)
    group by site_id, capacity, date having count(*) > capacity`,
  'a head count is not the number of plans': `
    select day from (
      select site_id, day, heads from head_counts join places using (site_id)
      union all select site_id, date, -1 from plans where site_id is not null
    ) both_ways group by site_id, day having sum(heads) <> 0`,
  'a booking is on a day off': `
    select id from active a join days_off d on (d.user_id, d.date) = (owner_id, a.date)
    where type <> 'team_block'`,
  'a booking is in a half day off': `
    select a.id from active a join leave l on (l.user_id, l.date) = (owner_id, a.date)
      join places using (site_id), timezone(timezone, a.date + split_at) split
    where type <> 'team_block' and case half
      when 'morning' then greatest(start_at, $2) < split else end_at > split end`,
  'time off has not made its day off': `
    select * from days_off except select user_id, date from plans where status = 'off'`,
  'a day was not given back after time off': `
    select user_id, date from plans where before_time_off is not null
    except select * from days_off`,
  'a desk has no office day': `
    select owner_id, date, site_id from active where type = 'desk'
    except select user_id, date, site_id from plans`,
  'a closed site is in use': `
    select date from (select site_id, date from plans union select site_id, date from active) used
      join places using (site_id), jsonb_to_recordset(closures) c("startDate" date, "endDate" date)
    where date between "startDate" and "endDate"`,
  'someone on a team block has no desk': `
    select id, unnest(attendee_ids) from active where type = 'team_block'
    except select block_booking_id, owner_id from booked where state not in ('cancelled', 'released')`,
  'a desk has outlived its team block': `
    select block_booking_id from active where block_booking_id is not null
    except select id from active`,
  'a deactivated person is on a booking': `
    select a.id from active a join leavers l on l.id = any(attendee_ids || owner_id)
    where type <> 'team_block'`,
  'a deactivated person holds a place': `
    select date from plans join leavers l on l.id = user_id join places using (site_id)
    where date >= timezone(timezone, $2)::date`,
  'a booking is not in the log': `
    select id from booked
    except select target_id from activity_log where org_id = $1 and action = 'booking.created'`,
};

const ALL_BREACHES = `with ${SCOPE} ${Object.entries(BREACHES)
  .map(([name, query]) => `select '${name}' as breach, to_json(found) from (${query}) found`)
  .join(' union all ')}`;

/** One statement, so it sees one moment even while jobs are running. */
export async function assertInvariants({ db, clock }, { organisation }) {
  const { rows } = await db.$client.query({
    name: 'breaches',
    text: ALL_BREACHES,
    values: [organisation.id, clock.now()],
  });
  assert.deepEqual(rows, []);
}
