import assert from 'node:assert/strict';
import ICAL from 'ical.js';

/** Fetches a feed as a calendar would, and reads it with a parser that did not write it. */
export async function readCalendar(address) {
  const response = await fetch(address);
  assert.equal(response.headers.get('Content-Type'), 'text/calendar; charset=utf-8');
  const text = await response.text();
  const events = new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent').map((part) => {
    const { uid, summary, location, startDate, endDate } = new ICAL.Event(part);
    return { uid, summary, location, start: startDate.toString(), end: endDate.toString() };
  });
  return { text, events };
}
