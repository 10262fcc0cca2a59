import * as z from 'zod';
import { date, text } from './schemas/common.js';
import { MAX_FIELDS, questionKey } from './schemas/services.js';
import { capitalise, dotted, fullDate } from './wording.js';

// A keypad may offer a comma for the decimal point, but "1,000" could mean either, so it is refused.
const TYPED_NUMBER = /^\s*(\d*\.?\d+|\d*,(?!\d{3}\s*$)\d+)\s*$/;

const readNumber = (value) =>
  typeof value === 'string' && value.length < 30 && TYPED_NUMBER.test(value)
    ? Number(value.replace(',', '.'))
    : value;

const number = z.preprocess(
  readNumber,
  z
    .number('Enter a number, such as 12 or 1.5.')
    .min(0, 'Enter 0 or more.')
    .max(1e12, 'That number is too large.'),
);

function ruleFor({ type, options }) {
  switch (type) {
    case 'long_text':
      return text(2000);
    case 'number':
      return number;
    case 'choice':
      return z.literal(options, 'Choose one of the options.');
    case 'date':
      return date;
    case 'yes_no':
      return z.boolean('Choose yes or no.');
    default:
      return text(200);
  }
}

const isBlank = (value) => value === null || (typeof value === 'string' && value.trim() === '');

const given = z.custom((value) => value !== undefined, 'This needs an answer.');

const answerTo = (field) =>
  z.preprocess(
    (value) => (isBlank(value) ? undefined : value),
    field.required ? given.pipe(ruleFor(field)) : ruleFor(field).optional(),
  );

/** The schema of the answers to a service's `fields`, for its form and for the server. */
export const answersTo = (fields) =>
  z.strictObject(
    Object.fromEntries(fields.map((field) => [field.key, answerTo(field)])),
    'This form has changed. Check your answers and send it again.',
  );

const TYPE_OF_ANSWER = { number: 'number', boolean: 'yes_no' };

/** A service's own questions. One that has none takes whatever plain answers it is sent. */
export function questionsFor({ fields }, payload) {
  if (fields.length > 0) return fields;
  return Object.keys(payload)
    .slice(0, MAX_FIELDS)
    .filter((key) => questionKey.safeParse(key).success)
    .map((key) => ({
      key,
      label: capitalise(key),
      type: TYPE_OF_ANSWER[typeof payload[key]] ?? 'long_text',
    }));
}

const WORDING = { date: fullDate, yes_no: (yes) => (yes ? 'Yes' : 'No') };

/** What a request says, as `{ key, label, type, answer }` for each question that was answered. */
export const answersOf = ({ fields, payload }) =>
  fields
    .filter(({ key }) => payload[key] !== undefined)
    .map(({ key, label, type }) => ({
      key,
      label,
      type,
      answer: (WORDING[type] ?? String)(payload[key]),
    }));

// These say nothing without their question.
const NEEDS_LABEL = ['number', 'yes_no'];

const inBrief = ({ type, label, answer }) =>
  NEEDS_LABEL.includes(type)
    ? `${label}${/[?:]$/.test(label) ? '' : ':'} ${answer}`
    : answer.replace(/\s+/g, ' ');

/** A request on one line, for a list. */
export const gistOf = (request) => dotted(...answersOf(request).map(inBrief));
