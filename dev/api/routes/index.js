import { loadFolder } from '../../../server/loadFolder.js';

/** Declared like the real routes. They need no token, and their context holds the stand-ins. */
export const devRoutes = (await loadFolder(import.meta.url)).map((route) => ({
  ...route,
  access: 'public',
}));
