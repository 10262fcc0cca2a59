import { loadFolder } from '../../../server/loadFolder.js';

/** Each file here exports `step(deps)`, which fills in what is missing around today. */
export const lifeSteps = await loadFolder(import.meta.url);
