const MAX_LISTED_CHANGES = 200;

/**
 * The reply of every import. Each of `steps` is a row that changes something, with `isNew`, and
 * `describe(step)` words it as `{ name, details }`.
 */
export function importReport({ rows, ignoredColumns }, steps, describe, notes = []) {
  const created = steps.filter(({ isNew }) => isNew).length;
  return {
    created,
    updated: steps.length - created,
    unchanged: rows.length - steps.length,
    // What would be overwritten matters most, so it comes first.
    changes: steps
      .toSorted((one, other) => one.isNew - other.isNew)
      .slice(0, MAX_LISTED_CHANGES)
      .map((step) => ({ row: step.row, isNew: step.isNew, ...describe(step) })),
    ignoredColumns,
    notes,
  };
}
