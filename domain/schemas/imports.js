import * as z from 'zod';

export const MAX_IMPORT_MB = 10;
export const MAX_IMPORT_ROWS = 100_000;

export const importOptions = z.object({
  dryRun: z.stringbool('Set dryRun to true or false.').default(false),
});
