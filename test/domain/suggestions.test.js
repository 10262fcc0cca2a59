import assert from 'node:assert/strict';
import { test } from 'node:test';
import { rankSpaces } from '@hereabouts/domain/suggestions';

const desk = (id, fields) => ({
  id,
  siteId: 'other',
  floorId: 'first',
  zone: null,
  features: [],
  ...fields,
});
const taste = (fields) => ({
  userId: 'ana',
  siteId: 'mine',
  features: [],
  neighbours: [],
  usedSpaceIds: new Set(),
  ...fields,
});

test('a site scores 3, favourites nearby 2 however many, each feature 1 and past use 1', () => {
  const [best] = rankSpaces(
    [
      desk('plain'),
      desk('best', {
        siteId: 'mine',
        zone: 'North',
        features: ['standing', 'two_screens', 'window'],
      }),
    ],
    taste({
      features: ['standing', 'two_screens'],
      neighbours: ['Priya Rao', 'Wen Chao'].map((name) => ({
        name,
        floorId: 'first',
        zone: 'North',
      })),
      usedSpaceIds: new Set(['best']),
    }),
  );
  assert.equal(best.score, 8);
  assert.deepEqual(
    best.reasons.map(({ label }) => label),
    ['Near Priya', 'Standing', 'Two screens', 'Used before', 'Your site'],
  );
});

test('nearby is the same floor and zone, or the same floor where it has no zones', () => {
  const ranked = rankSpaces(
    [
      desk('other zone', { zone: 'Quiet' }),
      desk('other floor', { floorId: 'third', zone: 'North' }),
      desk('no zones', { floorId: 'second' }),
    ],
    taste({
      neighbours: [
        { name: 'Priya', floorId: 'first', zone: 'North' },
        { name: 'Wen', floorId: 'second', zone: null },
      ],
    }),
  );
  assert.deepEqual(
    ranked.filter(({ score }) => score > 0).map(({ id }) => id),
    ['no zones'],
  );
});

test('ties keep one order for a person and spread a company over the desks', () => {
  const desks = Array.from({ length: 100 }, (_, index) => desk(`desk-${index}`));
  const top = (userId, spaces = desks) => rankSpaces(spaces, taste({ userId })).map(({ id }) => id);
  assert.equal(top('ana').length, 5);
  assert.deepEqual(top('ana'), top('ana', desks.toReversed()));
  const firstChoices = new Set(desks.map((_, index) => top(`person-${index}`)[0]));
  assert.ok(firstChoices.size > 50, `only ${firstChoices.size} different first choices`);
});
