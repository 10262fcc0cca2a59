import { createGateKey } from '../../server/services/entry/gateKeys.js';
import { clientFor } from './client.js';

/** A client that holds a new gate key for the company's London site. */
export async function frontDesk(server, { organisation, london }) {
  const { id, key } = await createGateKey(
    { ...server.deps, orgId: organisation.id },
    { siteId: london.id, name: 'Front desk' },
  );
  return { id, ...clientFor(server.url, key) };
}
