import { DEFAULT_POLICY } from '@hereabouts/domain/model';
import { chance, idFor } from './stable.js';

export const LONDON = {
  id: idFor('Riverside House'),
  name: 'Riverside House',
  timezone: 'Europe/London',
  lat: 51.5079,
  lng: -0.0957,
  capacity: 60,
  gateInstructions: 'Use the Quay Street entrance and hold this code under the reader on the left.',
  policy: DEFAULT_POLICY,
};

export const SINGAPORE = {
  id: idFor('Telok Ayer Studio'),
  name: 'Telok Ayer Studio',
  timezone: 'Asia/Singapore',
  lat: 1.2821,
  lng: 103.8486,
  capacity: 24,
  gateInstructions: 'Take the lift to level 5 and show this code to the reader by the glass door.',
  policy: { ...DEFAULT_POLICY, maxDaysAhead: 21, checkInGraceMin: 45 },
};

const LAYOUT = [
  { site: LONDON, name: 'Floor 3', zones: ['North', 'Quiet'] },
  { site: LONDON, name: 'Floor 4', zones: ['Studio', 'Terrace'] },
  { site: SINGAPORE, name: 'Level 5', zones: ['Garden', 'Harbour'] },
];

const COLUMNS = 5;
const ROWS = 4;

function desksIn(floor, zone, zoneIndex) {
  return Array.from({ length: COLUMNS * ROWS }, (_, index) => {
    const name = `${zone[0]}-${String(index + 1).padStart(2, '0')}`;
    const column = index % COLUMNS;
    return {
      id: idFor(name),
      floorId: idFor(floor.name),
      name,
      zone,
      x: 0.12 + column * 0.11,
      y: 0.13 + zoneIndex * 0.5 + Math.floor(index / COLUMNS) * 0.09,
      features: [
        chance(name, 'standing') < 0.35 && 'Standing',
        chance(name, 'screens') < 0.5 && 'Two screens',
        column === 0 && 'Window',
        column === COLUMNS - 1 && 'Step-free',
      ].filter(Boolean),
    };
  });
}

export const sites = [LONDON, SINGAPORE];

export const floors = LAYOUT.map(({ site, name }) => ({ id: idFor(name), siteId: site.id, name }));

export const spaces = LAYOUT.flatMap((floor) =>
  floor.zones.flatMap((zone, index) => desksIn(floor, zone, index)),
);
