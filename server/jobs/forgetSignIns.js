import { forgetOldCodes } from '../services/signIn/codes.js';
import { forgetOldAttempts } from '../services/signIn/signOn/attempts.js';
import { forgetLapsedTokens } from '../services/signIn/tokens.js';

export default {
  name: 'forget-sign-ins',
  cron: '17 * * * *',
  run: (deps) =>
    Promise.all([forgetOldCodes(deps), forgetOldAttempts(deps), forgetLapsedTokens(deps)]),
};
