import { loadFolder } from '../loadFolder.js';

/**
 * Every route of the API. Each file here exports a list of
 * `{ route, summary, access?, params?, query?, body?, handle(ctx, input) }`:
 * see middleware/serveRoutes.js.
 */
export const routes = await loadFolder(import.meta.url);
