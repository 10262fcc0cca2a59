import { readFileSync, readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { expectAccessible } from './support/accessibility.js';
import { TOURS, takeTour } from './support/appTours.js';
import { expect, test } from './support/fixtures.js';

// It frames a web view, which a browser does not have.
const PHONE_ONLY = ['SignOnScreen'];

function filesIn(folder, holding) {
  const root = new URL(`../../${folder}/`, import.meta.url);
  return readdirSync(root, { recursive: true })
    .filter(
      (file) => file.endsWith('.js') && holding.test(readFileSync(new URL(file, root), 'utf8')),
    )
    .map((file) => basename(file, '.js'));
}

test('the tours stop at every screen, sheet and dialog', () => {
  const visited = Object.values(TOURS).flatMap(({ stops }) =>
    stops.map(([name]) => name.split(' ')[0]),
  );
  const drawn = [
    ...filesIn('screens', /export default/),
    ...['component', 'context'].flatMap((folder) => filesIn(folder, /<(Sheet|Dialog)\b/)),
  ];
  expect(new Set([...visited, ...PHONE_ONLY])).toEqual(new Set(drawn));
});

for (const [job, tour] of Object.entries(TOURS)) {
  test(`axe finds nothing serious in either theme: ${job}`, ({ server, openApp }) =>
    takeTour(tour, { server, openApp }, expectAccessible));
}
