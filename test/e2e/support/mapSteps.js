export const planOf = (page, floor) => page.getByRole('img', { name: `Plan of ${floor}` });

export async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Where a marker is drawn, as fractions of the image. */
export async function spotOf(marker, image) {
  const [centre, { x, y, width, height }] = [await centreOf(marker), await image.boundingBox()];
  return [(centre.x - x) / width, (centre.y - y) / height].map((part) => Number(part.toFixed(2)));
}

/** Drags the mouse over an image, between two spots in fractions of it. */
export async function dragOver(image, ...spots) {
  const { mouse } = image.page();
  const { x, y, width, height } = await image.boundingBox();
  const [from, to] = spots.map(([across, down]) => [x + across * width, y + down * height]);
  await mouse.move(...from);
  await mouse.down();
  await mouse.move(...to, { steps: 5 });
  await mouse.up();
}
