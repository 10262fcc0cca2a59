import { Refusal } from '@hereabouts/domain/refusal';

const MAX_DEPTH = 16;

const invalid = (message, fields) => new Refusal('invalid', message, { status: 400, fields });

const isDeeperThan = (depth, value) =>
  typeof value === 'object' &&
  value !== null &&
  !Buffer.isBuffer(value) &&
  (depth === 0 || Object.values(value).some((inner) => isDeeperThan(depth - 1, inner)));

/** What a zod schema makes of `value`, or a 400 that says which fields are wrong. */
export function checkInput(schema, value) {
  if (isDeeperThan(MAX_DEPTH, value)) {
    throw invalid(`That is nested too deeply. The limit is ${MAX_DEPTH} levels.`, {});
  }
  if (!schema) return undefined;
  const { data, error } = schema.safeParse(value ?? {});
  if (!error) return data;
  const issues = error.issues.slice(0, 20);
  throw invalid(
    issues[0].message,
    Object.fromEntries(issues.toReversed().map(({ path, message }) => [path.join('.'), message])),
  );
}
