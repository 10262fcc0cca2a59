import { FIELD_TYPES } from '@hereabouts/domain/model';
import { email, id } from '@hereabouts/domain/schemas/common';
import { decimal } from '@hereabouts/domain/schemas/numbers';
import { timezone } from '@hereabouts/domain/schemas/sites';
import { capitalise } from '@hereabouts/domain/wording';
import * as z from 'zod';

const isRecord = (value) => value?.constructor === Object;

const withoutNulls = (value) =>
  isRecord(value)
    ? Object.fromEntries(Object.entries(value).filter(([, field]) => field !== null))
    : value;

/** A null counts as left out. The database checks the fields that are not named. */
const row = (optional, required = {}) =>
  z.preprocess(
    withoutNulls,
    z
      .looseObject({ id, ...optional })
      .partial()
      .extend(required),
  );

const rows = (...fields) => z.array(row(...fields));

const HTML_TYPES = {
  textarea: 'long_text',
  select: 'choice',
  checkbox: 'yes_no',
  boolean: 'yes_no',
};

function asQuestion(field) {
  const given = isRecord(field) ? withoutNulls(field) : { key: field };
  const key = String(given.key ?? given.name ?? given.id ?? given.label);
  const type = HTML_TYPES[given.type] ?? given.type;
  const usable = FIELD_TYPES.includes(type) && (type !== 'choice' || given.options?.length > 0);
  return { label: capitalise(key), required: false, ...given, key, type: usable ? type : 'text' };
}

const listByKey = (fields) =>
  Object.entries(fields).map(([key, field]) => ({
    key,
    ...(isRecord(field) ? field : { type: field }),
  }));

/** Questions as the console stores them, as bare names, or as an object of types by name. */
const questions = z
  .union([z.array(z.unknown()), z.record(z.string(), z.unknown()).transform(listByKey)])
  .transform((fields) => fields.map(asQuestion));

/** The body of POST /dev/organisations. */
export const companyDescription = row(
  {
    sites: rows({ timezone, lat: decimal(-90, 90), lng: decimal(-180, 180), policy: row() }),
    floors: rows({ siteId: id }),
    spaces: rows({ floorId: id, capacity: z.int().min(1), x: decimal(0, 1), y: decimal(0, 1) }),
    teams: rows({ leadId: id }),
    users: rows({ teamId: id }, { email }),
    services: rows({ fields: questions }),
    resources: rows({}, { url: z.string() }),
  },
  { organisation: row({ timezone, emailDomains: z.array(z.string().trim().toLowerCase()) }) },
);
