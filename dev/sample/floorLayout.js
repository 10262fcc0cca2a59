// The bundled floor image is drawn from these measures, and the sample's spaces are placed by them.
export const SIZE = 1000;

export const DESK = { width: 110, depth: 62, seatFromMiddle: 40 };
export const DESK_COLUMNS = [120, 230, 340, 450, 560];

/** Each open area has two benches, given by the line along their middle. */
export const AREAS = [
  { x: 36, y: 36, width: 608, height: 420, benches: [180, 360] },
  { x: 36, y: 544, width: 608, height: 420, benches: [688, 868] },
];

const alongEastWall = (y, height) => ({ x: 716, y, width: 268, height });

export const ROOMS = {
  boardroom: alongEastWall(16, 290),
  meetingRoom: alongEastWall(306, 200),
  booth: { ...alongEastWall(506, 124), width: 134 },
  retreat: { ...alongEastWall(506, 124), x: 850, width: 134 },
  kitchen: alongEastWall(630, 214),
  lifts: alongEastWall(844, 140),
};

export const middleOf = ({ x, y, width, height }) => ({ x: x + width / 2, y: y + height / 2 });
