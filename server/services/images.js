import { Refusal } from '@hereabouts/domain/refusal';

const MAX_MEGAPIXELS = 50;

/** For a `FileReply` of a fitted image. Give each upload an address of its own. */
export const IMAGE_REPLY = {
  type: 'image/webp',
  cacheControl: 'private, max-age=31536000, immutable',
};

function refuseUnreadable() {
  throw new Refusal('not_an_image', "We couldn't read that picture. Use a JPEG, PNG or WebP file.");
}

/**
 * An uploaded picture as `{ bytes, width, height }`: upright, opaque, in WebP, and without its
 * metadata, which can say where it was taken. `size` holds sharp's resize options.
 */
export async function fitImage(bytes, size) {
  if (bytes.length === 0) refuseUnreadable();
  // Loaded at the first upload, since it takes some 25 MB in every process.
  const image = (await import('./imageDecoder.js')).openImage(bytes);
  const { width, height } = await image.metadata().catch(refuseUnreadable);
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new Refusal(
      'too_large',
      `That picture is too large. The limit is ${MAX_MEGAPIXELS} megapixels.`,
      { status: 413 },
    );
  }
  const { data, info } = await image
    .resize(size)
    .flatten({ background: 'white' })
    .webp({ quality: 85 })
    .toBuffer({ resolveWithObject: true })
    .catch(refuseUnreadable);
  return { bytes: data, width: info.width, height: info.height };
}
