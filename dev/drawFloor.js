// Redraws the floor image that the app bundles, light and dark: node dev/drawFloor.js
// It holds no words, because the app writes each floor's own zones and rooms over it.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { AREAS, DESK, DESK_COLUMNS, ROOMS, SIZE, middleOf } from './sample/floorLayout.js';

const PALETTES = {
  light: {
    ground: '#FFFFFF',
    wall: '#94A3B8',
    glass: '#BFDBFE',
    line: '#C5CEDC',
    top: '#FFFFFF',
    seat: '#D3DBE8',
    area0: '#EAF1FE',
    area1: '#E6F7F3',
    room: '#F3EEFE',
    quiet: '#FEF6E0',
    service: '#F1F5F9',
    plant: '#A7DCC0',
  },
  dark: {
    ground: '#151F32',
    wall: '#5A6B88',
    glass: '#35588F',
    line: '#44546F',
    top: '#27344B',
    seat: '#36455F',
    area0: '#182846',
    area1: '#142F35',
    room: '#241F46',
    quiet: '#2F2A22',
    service: '#1C273C',
    plant: '#24604C',
  },
};

const box = (kind, { x, y, width, height }, radius = 0) =>
  `<rect class="${kind}" x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}"/>`;
const around = (kind, x, y, width, height, radius = 6) =>
  box(kind, { x: x - width / 2, y: y - height / 2, width, height }, radius);
const disc = (kind, x, y, radius) => `<circle class="${kind}" cx="${x}" cy="${y}" r="${radius}"/>`;
const path = (kind, steps) => `<path class="${kind}" d="${steps}"/>`;
const bothSides = (draw) => [-1, 1].map(draw);

const plant = (x, y) =>
  [0, 60, 120].map(
    (angle) =>
      `<ellipse class="plant" cx="${x}" cy="${y}" rx="17" ry="6.5" transform="rotate(${angle} ${x} ${y})"/>`,
  );

const bench = (y) =>
  DESK_COLUMNS.map((x) =>
    bothSides((side) => [
      around('seat', x, y + side * (DESK.depth + 6), 42, 28, 11),
      around('top', x, y + (side * DESK.depth) / 2, DESK.width - 3, DESK.depth - 2, 5),
      around('seat', x, y + side * 8, 50, 5, 2),
    ]),
  );

function meetingTable(room, seatsASide) {
  const { x, y } = middleOf(room);
  const length = seatsASide * 50;
  const chairs = Array.from({ length: seatsASide }, (_, index) =>
    bothSides((side) =>
      around('seat', x + side * 86, y - length / 2 + 25 + index * 50, 28, 36, 10),
    ),
  );
  return [chairs, around('top', x, y, 156, length + 24, 26)];
}

function booth(room) {
  const { x } = middleOf(room);
  return [around('seat', x, room.y + 46, 38, 30, 11), around('top', x, room.y + 24, 100, 30)];
}

function retreat(room) {
  const { x } = middleOf(room);
  return [
    around('seat', x, room.y + 31, 104, 42, 10),
    bothSides((side) => around('top', x + side * 22, room.y + 36, 42, 28)),
  ];
}

function kitchen(room) {
  const { x, y } = middleOf(room);
  return [
    around('top', x + 104, y, 42, 190, 4),
    around('seat', x + 104, y - 50, 26, 44),
    [20, 52].map((down) => disc('seat', x + 104, y + down, 11)),
    bothSides((across) =>
      bothSides((down) => disc('seat', x - 30 + across * 36, y + 16 + down * 36, 16)),
    ),
    disc('top', x - 30, y + 16, 44),
  ];
}

function liftsAndStairs({ x, y }) {
  return [
    [0, 76].map((across) => [
      box('top', { x: x + 16 + across, y: y + 58, width: 66, height: 66 }, 3),
      path('line', `M${x + 16 + across} ${y + 58}l66 66m0-66l-66 66`),
    ]),
    Array.from({ length: 8 }, (_, step) =>
      box('top', { x: x + 176, y: y + 13 + step * 14, width: 78, height: 14 }),
    ),
  ];
}

const westDoor = ({ x, y, height }) => [
  path('gap', `M${x} ${y + height - 14}v-44`),
  path('line', `M${x} ${y + height - 14}h-44a44 44 0 0 1 44-44`),
];

const southDoor = ({ x, y, height }) => [
  path('gap', `M${x + 14} ${y + height}h38`),
  path('line', `M${x + 14} ${y + height}v38a38 38 0 0 0 38-38`),
];

const windows = [
  [70, 270, 470].map((x) => path('glass', `M${x} 16h140M${x} 984h140`)),
  [90, 280, 580, 770].map((y) => path('glass', `M16 ${y}v140`)),
  path('glass', 'M984 70v180M984 350v110M780 16h140'),
];

const FLOOR = [
  box('ground', { x: 0, y: 0, width: SIZE, height: SIZE }),
  AREAS.map((area, index) => [box(`area${index}`, area, 16), area.benches.map(bench)]),
  [ROOMS.kitchen, ROOMS.lifts].map((room) => box('service', room)),
  path('partition', `M${ROOMS.lifts.x} ${ROOMS.lifts.y}h${ROOMS.lifts.width}`),
  [ROOMS.boardroom, ROOMS.meetingRoom].map((room) => [box('room partition', room), westDoor(room)]),
  [ROOMS.booth, ROOMS.retreat].map((room) => [box('quiet partition', room), southDoor(room)]),
  meetingTable(ROOMS.boardroom, 4),
  meetingTable(ROOMS.meetingRoom, 2),
  booth(ROOMS.booth),
  retreat(ROOMS.retreat),
  kitchen(ROOMS.kitchen),
  liftsAndStairs(ROOMS.lifts),
  Array.from({ length: 8 }, (_, locker) => around('top', 200 + locker * 40, 500, 40, 30, 2)),
  [plant(60, 500), plant(140, 500), plant(540, 500), plant(680, 52), plant(680, 950)],
  box('wall', { x: 16, y: 16, width: 968, height: 968 }, 14),
  windows,
];

const styleFor = (colours) => `
  ${Object.entries(colours)
    .map(([kind, colour]) => `.${kind} { fill: ${colour} }`)
    .join('')}
  .top, .line { stroke: ${colours.line}; stroke-width: 2 }
  .wall, .line { fill: none }
  .wall { stroke: ${colours.wall}; stroke-width: 10 }
  .partition { stroke: ${colours.wall}; stroke-width: 4 }
  .glass { stroke: ${colours.glass}; stroke-width: 6 }
  .gap { stroke: ${colours.ground}; stroke-width: 6 }`;

for (const [name, colours] of Object.entries(PALETTES)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${SIZE} ${SIZE}" width="2000" height="2000">
    <style>${styleFor(colours)}</style>${FLOOR.flat(Infinity).join('')}</svg>`;
  await sharp(Buffer.from(svg))
    .png({ palette: true })
    .toFile(fileURLToPath(new URL(`../assets/floor-${name}.png`, import.meta.url)));
}
