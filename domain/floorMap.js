// A marker's `x` and `y` are fractions of the floor image. A view is `{ scale, x, y }`: how far the
// fitted image is enlarged, and where its top left corner lies in the frame that shows it.
// The functions marked 'worklet' also run on a phone's UI thread, during a gesture.

export const MAX_ZOOM = 8;
export const WHOLE_FLOOR = { scale: 1, x: 0, y: 0 };

function clamp(value, least, most) {
  'worklet';
  return Math.min(Math.max(value, least), most);
}

/** Where a marker lies on an image drawn at this size. */
export const pointOn = ({ x, y }, { width, height }) => ({ x: x * width, y: y * height });

/** The reverse of `pointOn`. A point beyond the image gives the nearest edge. */
export const fractionAt = ({ x, y }, { width, height }) => ({
  x: clamp(x / width, 0, 1),
  y: clamp(y / height, 0, 1),
});

export const enlarged = ({ width, height }, scale) => ({
  width: width * scale,
  height: height * scale,
});

export const fitInside = (image, frame) =>
  enlarged(image, Math.min(frame.width / image.width, frame.height / image.height));

/** Keeps the image from being dragged out of its frame, and centres it where it is smaller. */
export function keepInFrame({ scale, x, y }, fitted, frame) {
  'worklet';
  const along = (offset, spare) => (spare > 0 ? spare / 2 : clamp(offset, spare, 0));
  return {
    scale,
    x: along(x, frame.width - fitted.width * scale),
    y: along(y, frame.height - fitted.height * scale),
  };
}

/** Zooms so that whatever is under `focus`, a point in the frame, stays there. */
export function zoomAbout(view, factor, focus) {
  'worklet';
  const scale = clamp(view.scale * factor, 1, MAX_ZOOM);
  const growth = scale / view.scale;
  return {
    scale,
    x: focus.x - (focus.x - view.x) * growth,
    y: focus.y - (focus.y - view.y) * growth,
  };
}

/** The marker nearest to `spot`, which is in fractions too, and its distance as drawn. */
export function nearestTo(spot, markers, { width, height }) {
  let nearest = { marker: undefined, distance: Infinity };
  for (const marker of markers) {
    const across = (marker.x - spot.x) * width;
    const down = (marker.y - spot.y) * height;
    // Math.hypot is many times slower, and this runs for thousands of pairs at each tap.
    const distance = Math.sqrt(across * across + down * down);
    if (marker !== spot && distance < nearest.distance) nearest = { marker, distance };
  }
  return nearest;
}

const SPACING_SAMPLES = 40;

/** How far a marker typically is from the next, as drawn, which is how large one can be. */
export function typicalSpacing(markers, size) {
  const step = Math.ceil(markers.length / SPACING_SAMPLES);
  const gaps = markers
    .filter((_marker, index) => index % step === 0)
    .map((marker) => nearestTo(marker, markers, size).distance)
    .filter((gap) => gap > 0)
    .sort((one, other) => one - other);
  return gaps[Math.floor(gaps.length / 2)] ?? Infinity;
}

/** Four places are finer than a pixel of the largest plan, and survive a spreadsheet. */
export const rounded = (fraction) => Number(fraction.toFixed(4));

/** The smallest area that holds all of `spots`. */
export function areaAround(spots) {
  const [xs, ys] = [spots.map(({ x }) => x), spots.map(({ y }) => y)];
  return {
    left: Math.min(...xs),
    top: Math.min(...ys),
    right: Math.max(...xs),
    bottom: Math.max(...ys),
  };
}

export const isWithin = ({ x, y }, { left, top, right, bottom }) =>
  left <= x && x <= right && top <= y && y <= bottom;

/** Moves markers as one: all of them stop when the first meets an edge. */
export function movedTogether(markers, by) {
  const { left, top, right, bottom } = areaAround(markers);
  return markers.map((marker) => ({
    ...marker,
    x: rounded(marker.x + clamp(by.x, -left, 1 - right)),
    y: rounded(marker.y + clamp(by.y, -top, 1 - bottom)),
  }));
}

const SMALLEST_MARKER = 6;
const MARKER_SHARE_OF_SPACING = 0.72;

/** As large as a marker can be without covering the next, which is `spacing` away. */
export const markerSize = (spacing, largest) =>
  Math.round(clamp(spacing * MARKER_SHARE_OF_SPACING, SMALLEST_MARKER, largest));
