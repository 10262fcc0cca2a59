import { DEFAULT_POLICY } from '@hereabouts/domain/model';
import { AREAS, DESK, DESK_COLUMNS, ROOMS, SIZE, middleOf } from './floorLayout.js';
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

export const BOATHOUSE = {
  id: idFor('The Boathouse'),
  name: 'The Boathouse',
  timezone: 'Europe/London',
  lat: 51.4669,
  lng: -0.2169,
  capacity: 3,
  requiresBooking: false,
  entryMode: 'none',
  gateInstructions: 'Three seats in a shared studio. Ask for Larkspur at the front desk.',
  policy: DEFAULT_POLICY,
};

const LAYOUT = [
  { site: LONDON, name: 'Floor 3', zones: ['North', 'Quiet'], rooms: ['Wharf', 'Lantern'] },
  { site: LONDON, name: 'Floor 4', zones: ['Studio', 'Terrace'], rooms: ['Skyline', 'Nook'] },
  { site: SINGAPORE, name: 'Level 5', zones: ['Garden', 'Harbour'], rooms: ['Orchid', 'Banyan'] },
];

const asFractions = ({ x, y }) => ({ x: x / SIZE, y: y / SIZE });

/** A bench is a team block, with a row of desks along each side. */
function benchIn(zone, middle, benchIndex) {
  const blockName = `${zone} Bench ${'AB'[benchIndex]}`;
  const seats = [-1, 1].flatMap((side) =>
    DESK_COLUMNS.map((x) => ({ x, y: middle + side * DESK.seatFromMiddle })),
  );
  const desks = seats.map((seat, index) => {
    const name = `${zone[0]}-${String(benchIndex * seats.length + index + 1).padStart(2, '0')}`;
    return {
      id: idFor(name),
      blockId: idFor(blockName),
      name,
      zone,
      ...asFractions(seat),
      features: [
        chance(name, 'standing') < 0.35 && 'Standing',
        chance(name, 'screens') < 0.5 && 'Two screens',
        seat.x === DESK_COLUMNS[0] && 'Window',
        seat.x === DESK_COLUMNS.at(-1) && 'Step-free',
      ].filter(Boolean),
    };
  });
  const block = {
    id: idFor(blockName),
    type: 'team_block',
    name: blockName,
    zone,
    capacity: desks.length,
    features: benchIndex === 0 ? [] : ['Whiteboard'],
    ...asFractions({ x: DESK_COLUMNS[2], y: middle }),
  };
  return [...desks, block];
}

const roomsOn = ({ name: floorName, rooms: [large, small] }) =>
  [
    {
      at: ROOMS.boardroom,
      type: 'room',
      name: large,
      capacity: 8,
      features: ['Video calls', 'Screen', 'Whiteboard'],
    },
    { at: ROOMS.meetingRoom, type: 'room', name: small, capacity: 4, features: ['Screen'] },
    { at: ROOMS.booth, type: 'amenity', name: 'Phone booth', features: ['Soundproof'] },
    { at: ROOMS.retreat, type: 'amenity', name: 'Calm room', features: ['Sofa', 'Step-free'] },
  ].map(({ at, ...space }) => ({
    id: idFor(`${floorName} ${space.name}`),
    ...space,
    ...asFractions(middleOf(at)),
  }));

export const sites = [LONDON, SINGAPORE, BOATHOUSE];

export const floors = LAYOUT.map(({ site, name }) => ({ id: idFor(name), siteId: site.id, name }));

export const spaces = LAYOUT.flatMap((floor) =>
  [
    ...floor.zones.flatMap((zone, area) =>
      AREAS[area].benches.flatMap((middle, index) => benchIn(zone, middle, index)),
    ),
    ...roomsOn(floor),
  ].map((space) => ({ ...space, floorId: idFor(floor.name) })),
);
