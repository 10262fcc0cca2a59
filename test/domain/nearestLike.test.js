import assert from 'node:assert/strict';
import { test } from 'node:test';
import { nearestLike } from '@hereabouts/domain/nearestLike';

const desk = (name, fields) => ({
  id: name,
  name,
  type: 'desk',
  capacity: 1,
  floorId: 3,
  floorName: 'Floor 3',
  zone: 'North',
  features: ['Step-free'],
  x: 0.5,
  y: 0.5,
  ...fields,
});
const wanted = desk('wanted');

test('the space itself comes first, then features, floor, zone and distance decide', () => {
  const bestFirst = [
    wanted,
    desk('next door', { x: 0.55 }),
    desk('far end', { x: 0.9 }),
    desk('another zone', { zone: 'Quiet' }),
    desk('one floor up', { floorId: 4, floorName: 'Floor 4' }),
    desk('ground floor', { floorId: 0, floorName: 'Ground' }),
    desk('behind a step', { features: ['Window'] }),
  ];
  for (const [index, best] of bestFirst.entries()) {
    assert.equal(nearestLike(wanted, bestFirst.slice(index).reverse()), best);
  }
});

test('another kind of space, or one too small, is never like it', () => {
  const room = (capacity) => desk(`room for ${capacity}`, { type: 'room', capacity });
  assert.equal(nearestLike(wanted, [room(4)]), undefined);
  assert.equal(nearestLike(room(6), [room(4), room(8)], 5).capacity, 8);
});
