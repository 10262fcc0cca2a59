import sharp from 'sharp';

/** A PNG of one colour, as a sharp pipeline. */
export const plainPicture = (width = 600, height = 400) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } }).png();
