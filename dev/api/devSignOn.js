import { redirectUri } from '../../server/services/signIn/signOn/provider.js';
import {
  markProven,
  saveSignOn,
  selectSignOn,
  switchSignOn,
} from '../../server/services/signIn/signOn/settings.js';

/** The dev identity provider, which starts when it is first needed. */
export function createDevSignOn(settings) {
  let started;
  const provider = () =>
    (started ??= import('./identityProvider.js').then(({ startIdentityProvider }) =>
      startIdentityProvider(redirectUri(settings)),
    ));
  return {
    provider,
    /** Points a company at this provider and switches single sign-on on, with no trial. */
    async connect(deps, orgId) {
      const ctx = { ...deps, orgId };
      await saveSignOn(ctx, (await provider()).client);
      const [saved] = await selectSignOn(ctx);
      await markProven(ctx, saved);
      return switchSignOn(ctx, { enabled: true });
    },
    stop: async () => (await started)?.stop(),
  };
}
