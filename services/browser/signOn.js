// The whole page goes to the provider and comes back. A pop-up would be blocked, since it could
// open only after a call to the server.
import { returnCodeIn } from '@hereabouts/domain/schemas/signOn';

const STORE_KEY = 'hereabouts.signOn';

const returnAddress = () => location.href.split('#')[0];

// Read as the page loads, before the navigator rewrites the address.
const code = returnCodeIn(location.href);
if (code) history.replaceState(null, '', returnAddress());

export const signOn = {
  returnAddress,
  async openBrowser({ url, verifier }, purpose) {
    sessionStorage.setItem(STORE_KEY, JSON.stringify({ verifier, purpose }));
    location.assign(url);
    return null;
  },
  /** Gives `{ code, verifier }` once, if this page was loaded by a return for that purpose. */
  takeReturn(purpose) {
    const started = JSON.parse(sessionStorage.getItem(STORE_KEY));
    if (!code || started?.purpose !== purpose) return null;
    sessionStorage.removeItem(STORE_KEY);
    return { code, verifier: started.verifier };
  },
};
