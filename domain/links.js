const KINDS = {
  web: /^https?:\/\/[^\s/?#\\]+\S*$/i,
  mail: /^mailto:[^\s@]+@\S+$/i,
  phone: /^tel:\+?[\d(][\d().,;*#-]*$/i,
};

export const BAD_LINK =
  'Use a link that starts with https://, http://, mailto: or tel:, with no spaces.';

/** "web", "mail" or "phone". Any other link has no kind, and is neither stored nor opened. */
export const linkKind = (url) => Object.keys(KINDS).find((kind) => KINDS[kind].test(url));

/** Where a link leads, as people would say it: the host, the address or the number. */
export function linkTarget(url) {
  const rest = url.replace(/^\w+:(\/\/)?/, '');
  if (linkKind(url) !== 'web') return rest.split('?')[0];
  return rest
    .split(/[/?#\\]/)[0]
    .split('@')
    .at(-1)
    .replace(/^www\./, '');
}

export const isDocumentLink = (url) =>
  /^https?:\/\/[^/]+\/[^?#]*\.(pdf|docx?|xlsx?|pptx?|od[tsp]|txt|csv)([?#]|$)/i.test(url);
