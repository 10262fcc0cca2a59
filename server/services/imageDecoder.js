import sharp from 'sharp';

// sharp also reads SVG, TIFF and more. Those decoders never get to see an upload.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});

export const openImage = (bytes) =>
  sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
