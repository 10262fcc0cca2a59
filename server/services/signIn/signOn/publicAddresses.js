// An admin chooses the issuer and the issuer names its endpoints, so without these checks any
// customer could make the server call into the operator's own network.
import { lookup } from 'node:dns/promises';
import { BlockList, isIP } from 'node:net';
import { Refusal } from '@hereabouts/domain/refusal';

function rangesOf(family, subnets) {
  const list = new BlockList();
  for (const [network, bits] of subnets.map((subnet) => subnet.split('/'))) {
    list.addSubnet(network, Number(bits), family);
  }
  return (address) => list.check(address, family);
}

const isReservedV4 = rangesOf('ipv4', [
  '0.0.0.0/8',
  '10.0.0.0/8',
  '100.64.0.0/10',
  '127.0.0.0/8',
  '169.254.0.0/16',
  '172.16.0.0/12',
  '192.0.0.0/24',
  '192.168.0.0/16',
  '198.18.0.0/15',
  '224.0.0.0/3',
]);
const isGlobalV6 = rangesOf('ipv6', ['2000::/3']);
const isTunnelledV4 = rangesOf('ipv6', ['2001::/32', '2002::/16']);

const isPublic = ({ address }) =>
  isIP(address) === 4 ? !isReservedV4(address) : isGlobalV6(address) && !isTunnelledV4(address);

const notPublic = ({ origin }) =>
  new Refusal(
    'not_public',
    `Single sign-on needs a public HTTPS address, and ${origin} isn't one.`,
  );

/** The IP addresses behind a URL, once it is known to be one that the server may call. */
export async function resolveAllowed({ ssoPrivateHosts }, address, resolve = lookup) {
  const url = new URL(address);
  const isExempt = ssoPrivateHosts.includes(url.hostname) && /^https?:$/.test(url.protocol);
  if (!isExempt && url.protocol !== 'https:') throw notPublic(url);
  const found = await resolve(url.hostname.replace(/^\[|\]$/g, ''), { all: true }).catch(() => []);
  // An unknown name gets the same answer as a private one, which hides what the network holds.
  if (found.length === 0 || !(isExempt || found.every(isPublic))) throw notPublic(url);
  return found;
}

/** Checks every endpoint in a provider's discovery document, called by the server or not. */
export async function requireAllowedEndpoints(settings, metadata) {
  const named = Object.entries(metadata).filter(
    ([name, value]) => value && /_endpoint$|^jwks_uri$/.test(name),
  );
  const urls = named.map(([, address]) => new URL(address));
  for (const site of new Set(urls.map(({ protocol, host }) => `${protocol}//${host}`)))
    await resolveAllowed(settings, site);
}
