import * as z from 'zod';
import { ROLES } from '../model.js';
import { email, id, name } from './common.js';
import { tableQuery } from './tables.js';

const role = z.enum(ROLES, 'The role must be employee, lead or admin.');

const BAD_PHONE = 'Enter the phone number with its country code, such as +44 7700 900123.';
const phone = z
  .string(BAD_PHONE)
  .max(40, BAD_PHONE)
  // "+44 (0)20…" is how many write a number whose 0 is dialled only at home.
  .transform((typed) => typed.replace(/\(0\)|[\s().-]/g, '').replace(/^00/, '+') || null)
  .refine((number) => number === null || /^\+[1-9]\d{6,14}$/.test(number), BAD_PHONE);

export const personFields = z.object({
  name,
  email,
  phone: phone.nullish(),
  role: role.optional(),
  teamId: id.nullish(),
});

export const personEdit = personFields.partial();

/** A row of a people file. A blank cell arrives as undefined. */
export const personRow = z.object({
  name: z.string('Enter a name.').pipe(name),
  email,
  role: z
    .string()
    .toLowerCase()
    .overwrite((word) => word.replace('team lead', 'lead'))
    .pipe(role)
    .optional(),
  team: name.optional(),
  phone: phone.optional(),
});

export const peopleTableQuery = tableQuery(['name', 'email', 'team', 'role'], {
  show: z.enum(['active', 'admin', 'lead', 'deactivated']).default('active'),
  teamId: id.optional(),
});

export const teamFields = z.object({ name, leadId: id.nullish() });

export const teamEdit = teamFields.partial();

export const teamsTableQuery = tableQuery(['name', 'lead', 'size']);
