import { loadFolder } from '../../../server/loadFolder.js';

/**
 * A call that works for every route. Each file here exports a list of `{ route, needs, valid }`.
 * `needs` is "member" (the default), "lead", "admin" or "nothing". `valid(company, server)` sets
 * things up and gives `{ as?, params?, query?, body? }`. Another company that names ours gets
 * 404, unless `outsiderGets` gives the status with which the route refuses what does not exist.
 */
export const routeCases = await loadFolder(import.meta.url);

export async function prepareCall({ route, needs = 'member', valid }, company, server) {
  const usual = {
    nothing: server.stranger,
    member: company.ana,
    lead: company.lead,
    admin: company.admin,
  };
  return { route, as: usual[needs], ...(await valid?.(company, server)) };
}

export function send({ route, as, params, query, body }) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name]));
  return as.call(method, query ? `${path}?${new URLSearchParams(query)}` : path, body);
}
