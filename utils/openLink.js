import { linkKind, linkTarget } from '@hereabouts/domain/links';
import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { showFailure } from './toast';

/** A page opens in the in-app browser, and an address or a number in the phone's own app for it. */
export async function openLink(url) {
  const kind = linkKind(url);
  if (!kind)
    return showFailure({ message: "That link can't be opened. Tell your workplace team." });
  // Android matches a scheme only in lower case.
  const link = url.replace(/^\w+:/, (scheme) => scheme.toLowerCase());
  try {
    await (kind === 'web'
      ? openBrowserAsync(link, { windowFeatures: { noopener: true } })
      : openURL(link));
  } catch {
    showFailure({ message: `No app here can open ${linkTarget(url)}.` });
  }
}
