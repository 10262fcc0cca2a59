import { rememberUnder, renewsVersion } from './remembered.js';

/** Whatever writes to a site, its policy, a floor or a space calls this in the same change. */
export const markLayoutChanged = renewsVersion('layoutVersion');

/** Remembers a read of sites, floors or spaces. Never alter what it gives. */
export const fromLayout = (limit, read) => rememberUnder('layoutVersion', limit, read);
