import * as z from 'zod';

const inThisCentury = (value) => value >= '2000' && value < '2100';
const OUT_OF_RANGE = 'Choose a date between 2000 and 2099.';

export const id = z.guid('That is not a valid id.').toLowerCase();

export const date = z.iso.date('Enter a real date.').refine(inThisCentury, OUT_OF_RANGE);

export const timeOfDay = z.iso.time({ precision: -1, error: 'Enter a time such as 09:00.' });

const BAD_INSTANT = 'Enter a date and time with an offset.';
export const instant = z
  .string(BAD_INSTANT)
  // ISO 8601 also allows a time without seconds, and an offset without its colon.
  .overwrite((value) =>
    value.replace(/T\d\d:\d\d(?=[Z+-])/, '$&:00').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'),
  )
  .check(z.iso.datetime({ offset: true, error: BAD_INSTANT }))
  .refine(inThisCentury, OUT_OF_RANGE)
  .transform((value) => new Date(value));

// PostgreSQL cannot store a NUL character, or half of a surrogate pair.
export const text = (max) =>
  z
    .string('Enter some text.')
    .trim()
    .max(max, `Use ${max} characters or fewer.`)
    .refine((value) => !/[\0\p{Cs}]/u.test(value), "This holds a character that can't be stored.");

export const name = text(100)
  .min(1, 'Enter a name.')
  // What pasting brings along: tabs, hard spaces and doubled spaces.
  .overwrite((value) => value.replace(/[\t \u00A0]+/g, ' '))
  .regex(/^[^\r\n\u2028\u2029]*$/, { error: 'Keep the name on one line.', abort: true })
  .regex(/^\P{Cc}*$/u, 'This holds a hidden control character. Type it again.');

const BAD_EMAIL = 'Enter a valid e-mail address.';
export const email = z
  .string(BAD_EMAIL)
  .trim()
  .toLowerCase()
  .max(254, BAD_EMAIL)
  .pipe(z.email(BAD_EMAIL));

export const setOf = (item, max) =>
  z
    .array(item)
    .max(max, `Choose ${max} or fewer.`)
    .transform((items) => [...new Set(items)]);

export const features = setOf(text(40).min(1), 20);

/** A list in a query string, as `a,b` or as a repeated key. */
export const queryList = (list) =>
  z.preprocess(
    (value) => (typeof value === 'string' ? value.split(',').filter(Boolean) : value),
    list,
  );

export const MAX_PAGE = 2000;

export const paging = (defaultLimit = 50) => ({
  limit: z.coerce.number().int().min(1).max(MAX_PAGE).default(defaultLimit),
  cursor: z.coerce.number('That is not a valid cursor.').int().min(0).max(1e8).default(0),
});

export const byId = z.object({ id });

/** Says that the caller has agreed to the cancellations that their request brings. */
export const consent = z.object({ cancelBookings: z.boolean().optional() });

/** With `askFirst`, consent is asked for even if nothing would be cancelled, so nothing changes. */
export const removal = consent.extend({ askFirst: z.boolean().optional() });

export const endAfterStart = (start = 'start', end = 'end') =>
  z.refine((value) => value[start] < value[end], {
    path: [end],
    error: 'The end must be after the start.',
  });
