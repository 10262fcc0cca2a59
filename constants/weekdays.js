/** Monday is 1, as in the API. */
export const WEEKDAYS = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
].map((name, index) => ({ weekday: index + 1, name, short: name.slice(0, 3) }));

export const WORKING_WEEKDAYS = WEEKDAYS.slice(0, 5);
