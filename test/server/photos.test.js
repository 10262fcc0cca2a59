import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { ok, refused } from '../support/client.js';
import { plainPicture } from '../support/pictures.js';
import { serverPerFile } from '../support/serverPerFile.js';

const server = await serverPerFile();
const upload = async (person, picture) => person.put('/me/photo', await picture.toBuffer());

test('colleagues get a photo small, upright and without where it was taken', async () => {
  const { ana, ben } = await server.company();
  // Stored on its side, as a phone does: the white half on the left is the top.
  const taken = plainPicture(400, 800)
    .extend({ left: 400, background: 'white' })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg();
  const { avatarUrl } = await ok(upload(ana, taken));
  assert.equal((await ok(ben.get(`/people/${ana.id}`))).avatarUrl, avatarUrl);

  const photo = sharp(await ok(ben.get(avatarUrl)));
  const { width, height, exif } = await photo.metadata();
  assert.deepEqual([width, height, exif], [256, 256, undefined]);
  const [red] = await photo.extract({ left: 250, top: 5, width: 1, height: 1 }).raw().toBuffer();
  assert.ok(red > 240, 'the top right corner is white');
});

test('a replaced or removed photo is gone', async () => {
  const { ana } = await server.company();
  const first = await ok(upload(ana, plainPicture()));
  const second = await ok(upload(ana, plainPicture()));
  await refused(ana.get(first.avatarUrl), 404, 'not_found');
  assert.equal((await ok(ana.delete('/me/photo'))).avatarUrl, null);
  await refused(ana.get(second.avatarUrl), 404, 'not_found');
});

test('a file that is no picture, or too large a one, is refused and the old photo stays', async () => {
  const { ana } = await server.company();
  const { avatarUrl } = await ok(upload(ana, plainPicture()));
  const cutShort = (await plainPicture().jpeg().toBuffer()).subarray(0, 600);
  const drawing = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const bytes of ['', 'Dear Ana', drawing, cutShort]) {
    await refused(ana.put('/me/photo', bytes), 422, 'not_an_image');
  }
  await refused(upload(ana, plainPicture(7100, 7100)), 413, 'too_large');
  await refused(ana.put('/me/photo', Buffer.alloc(11 * 2 ** 20)), 413, 'too_large');
  await ok(ana.get(avatarUrl));
});
