import * as z from 'zod';
import { text } from './common.js';

export const SIGN_ON_PLACES = ['web_view', 'browser'];

/** Where the phone app is sent back to. Its scheme is the one in app.config.js. */
export const APP_RETURN_ADDRESS = 'hereabouts://signed-on';

// In the fragment, which no server or proxy log ever sees.
export const withReturnCode = (address, code) => `${address.split('#')[0]}#signOn=${code}`;
export const returnCodeIn = (address) => address.match(/#signOn=([\w-]+)/)?.[1];

export const returnAddress = z.url('Give an address to return to.').max(2000);

/** What an identity provider sends the browser back with. */
export const signOnAnswer = z.object({
  state: text(100),
  code: text(8000).optional(),
  iss: text(500).optional(),
  error: text(200).optional(),
});

export const signOnFinish = z.object({ code: text(100), verifier: text(100) });

export const signOnTrial = z.object({ returnTo: returnAddress });

export const signOnSwitch = z.object({ enabled: z.boolean() });

const BAD_ISSUER = "Enter the issuer's address, such as https://login.example.com.";

export const signOnForm = z.object({
  issuer: text(500)
    // Providers often show this longer address, and with it the issuer would go unchecked.
    .transform((address) => address.replace(/\/\.well-known\/.*$/, ''))
    .pipe(z.url({ protocol: /^https?$/, error: BAD_ISSUER }).regex(/^[^@?#]*$/, BAD_ISSUER)),
  clientId: text(500).min(1, 'Enter the client ID.'),
  // Left empty, the stored one stays.
  clientSecret: text(2000).optional(),
  opensIn: z.enum(SIGN_ON_PLACES).optional(),
});

/** Google refuses to show its sign-in page in a web view. */
export const usualSignOnPlace = (issuer) =>
  /^https:\/\/accounts\.google\.com\/?$/i.test(issuer) ? 'browser' : 'web_view';
