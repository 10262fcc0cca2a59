const encoded = new WeakMap();

function withComma(item) {
  const bytes = encoded.get(item) ?? Buffer.from(`,${JSON.stringify(item)}`);
  if (Object.isFrozen(item)) encoded.set(item, bytes);
  return bytes;
}

const isShared = (item) => typeof item === 'object' && Object.isFrozen(item);

/** A reply as JSON. A page's frozen items are shared between replies, and encoded only once. */
export function encodeJson(result) {
  if (!result?.items?.some(isShared)) return JSON.stringify(result);
  const [first, ...others] = result.items.map(withComma);
  const close = `],"nextCursor":${JSON.stringify(result.nextCursor)}}`;
  return Buffer.concat([
    Buffer.from('{"items":['),
    first.subarray(1),
    ...others,
    Buffer.from(close),
  ]);
}
