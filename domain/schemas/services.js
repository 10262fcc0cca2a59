import * as z from 'zod';
import { BAD_LINK, linkKind } from '../links.js';
import { FIELD_TYPES, REQUEST_STATES, SERVICE_TOPICS } from '../model.js';
import { email, id, name, paging, text } from './common.js';
import { tableQuery } from './tables.js';

export const MAX_FIELDS = 20;
const MAX_OPTIONS = 30;

const link = text(2000).refine(linkKind, BAD_LINK);

const orBlank = (schema) =>
  z.preprocess((value) => (value === '' ? null : value), schema.nullable().default(null));

const allDiffer = (values) => new Set(values).size === values.length;

const options = z
  .array(text(80), 'Give at least two options.')
  .transform((all) => all.filter(Boolean))
  .refine((all) => all.length >= 2, 'Give at least two options.')
  .refine((all) => all.length <= MAX_OPTIONS, `Give ${MAX_OPTIONS} options or fewer.`)
  .refine(allDiffer, 'Give each option once.');

// It names the answer in a plain object, so it may not be a name that every object has.
export const questionKey = z
  .string()
  .refine((key) => /^[a-z]\w{0,39}$/i.test(key) && !(key in {}), 'That key cannot be used.');

const question = z.object({
  key: questionKey,
  label: text(100).min(1, 'Enter the question.'),
  required: z.boolean().default(false),
});

const field = z.discriminatedUnion(
  'type',
  [
    question.extend({ type: z.literal('choice'), options }),
    question.extend({ type: z.enum(FIELD_TYPES).exclude(['choice']) }),
  ],
  'Choose a kind of answer.',
);

const fields = z
  .array(field, 'Add at least one question.')
  .min(1, 'Add at least one question.')
  .max(MAX_FIELDS, `Ask ${MAX_FIELDS} questions or fewer.`)
  .refine((all) => allDiffer(all.map(({ key }) => key)), 'Each question needs a key of its own.');

const listing = z.object({
  name,
  description: orBlank(text(200)),
  topic: z.enum(SERVICE_TOPICS).default('general'),
});

export const serviceForm = z.discriminatedUnion(
  'kind',
  [
    listing.extend({ kind: z.literal('form'), fields, mailTo: orBlank(email) }),
    listing.extend({ kind: z.literal('link'), url: link }),
  ],
  'Choose a form or a link.',
);

/** `payload` is then checked against the service's own fields, by `answersTo`. */
export const newServiceRequest = z.object({
  id: id.optional(),
  serviceId: id,
  payload: z.record(z.string(), z.unknown(), 'Send the answers as an object.').default({}),
});

export const ownRequestList = z.object(paging());

export const serviceList = z.object(paging(200));

export const requestClosing = z.object({
  state: z.enum(['done', 'cancelled'], 'Choose done or cancelled.'),
  reply: orBlank(text(500)),
});

export const resourceForm = z.object({
  title: text(150).min(1, 'Enter a title.'),
  category: text(60).min(1, 'Enter a category.'),
  url: link,
});

export const serviceTable = tableQuery(['name', 'open']);

export const requestTable = tableQuery(['sent', 'person', 'service'], {
  state: z.enum(REQUEST_STATES).optional(),
  serviceId: id.optional(),
});

export const resourceSearch = tableQuery(['category', 'title']);
