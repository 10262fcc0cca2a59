import { loadFolder } from '../loadFolder.js';

/** Every recurring job. Each file here exports `{ name, cron, run(deps) }`; a rerun must be safe. */
export const recurringJobs = await loadFolder(import.meta.url);
