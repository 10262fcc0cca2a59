import { Refusal } from '@hereabouts/domain/refusal';

/** What a zod schema makes of `value`, or a 400 that says which fields are wrong. */
export function checkInput(schema, value) {
  if (!schema) return undefined;
  const { data, error } = schema.safeParse(value ?? {});
  if (!error) return data;
  const issues = error.issues.slice(0, 20);
  const fields = Object.fromEntries(
    issues.toReversed().map(({ path, message }) => [path.join('.'), message]),
  );
  throw new Refusal('invalid', issues[0].message, { status: 400, fields });
}
