// Tests live in the week of Monday 11 January 2027, when London is on UTC.
export const MONDAY = '2027-01-11';
export const TUESDAY = '2027-01-12';
export const WEDNESDAY = '2027-01-13';
export const THURSDAY = '2027-01-14';
export const FRIDAY = '2027-01-15';
export const SUNDAY = '2027-01-17';

export const at = (date, time) => new Date(`${date}T${time}Z`).toISOString();

export const during = (date, start = '09:00', end = '17:00') => ({
  startAt: at(date, start),
  endAt: at(date, end),
});

/** Where every test's clock starts. */
export const START = at(TUESDAY, '08:00');
