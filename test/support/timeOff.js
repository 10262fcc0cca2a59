/** Asks for a day of vacation, unless `fields` say otherwise. */
export const askOff = (person, date, fields) =>
  person.post('/time-off', {
    startDate: date,
    endDate: date,
    type: 'vacation',
    halfDay: Boolean(fields?.half),
    ...fields,
  });
