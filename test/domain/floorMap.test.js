import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  MAX_ZOOM,
  WHOLE_FLOOR,
  fitInside,
  fractionAt,
  keepInFrame,
  pointOn,
  typicalSpacing,
  zoomAbout,
} from '@hereabouts/domain/floorMap';

const image = { width: 400, height: 200 };
const frame = { width: 400, height: 300 };

test('a marker at (0.25, 0.5) is at (100, 100) on 400 by 200, and (200, 200) at twice that', () => {
  const marker = { x: 0.25, y: 0.5 };
  assert.deepEqual(pointOn(marker, image), { x: 100, y: 100 });
  assert.deepEqual(pointOn(marker, { width: 800, height: 400 }), { x: 200, y: 200 });
  assert.deepEqual(fractionAt({ x: 100, y: 100 }, image), marker);
  assert.deepEqual(fractionAt({ x: -5, y: 900 }, image), { x: 0, y: 1 });
});

test('an image is fitted and centred, and cannot be dragged out of its frame', () => {
  assert.deepEqual(fitInside({ width: 2000, height: 1000 }, frame), image);
  assert.deepEqual(keepInFrame(WHOLE_FLOOR, image, frame), { scale: 1, x: 0, y: 50 });
  assert.deepEqual(keepInFrame({ scale: 2, x: -999, y: 999 }, image, frame), {
    scale: 2,
    x: -400,
    y: 0,
  });
});

test('zooming keeps the point between the fingers still, within its limits', () => {
  const focus = { x: 100, y: 50 };
  assert.deepEqual(zoomAbout(WHOLE_FLOOR, 3, focus), { scale: 3, x: -200, y: -100 });
  assert.deepEqual(zoomAbout(WHOLE_FLOOR, 0.1, focus), WHOLE_FLOOR);
  assert.equal(zoomAbout(WHOLE_FLOOR, 100, focus).scale, MAX_ZOOM);
});

test('markers that lie on top of each other, or alone, do not shrink the rest', () => {
  const inRow = (...places) => places.map((x) => ({ x, y: 0 }));
  assert.equal(typicalSpacing(inRow(0, 0.125, 0.25, 1, 1, 1, 1), image), 50);
  assert.equal(typicalSpacing(inRow(0.5), image), Infinity);
});
