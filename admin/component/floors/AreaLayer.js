import { areaAround, fractionAt, rounded } from '@hereabouts/domain/floorMap';
import { useState } from 'react';
import { useUnistyles } from 'react-native-unistyles';
import { usePointerDrag } from '../../hooks/usePointerDrag';

const COVER = { position: 'absolute', inset: 0, touchAction: 'none' };

export const roundedSpot = ({ x, y }) => ({ x: rounded(x), y: rounded(y) });

function spotAt(point, { currentTarget }) {
  const box = currentTarget.getBoundingClientRect();
  return roundedSpot(fractionAt({ x: point.x - box.x, y: point.y - box.y }, box));
}

const insetOf = ({ top, right, bottom, left }) =>
  [top, 1 - right, 1 - bottom, left].map((fraction) => `${fraction * 100}%`).join(' ');

/** A FloorPlan's layer on which to draw a box. Zoomed in, a drag pans, and Shift draws the box. */
export function AreaLayer({ scale, overMarkers, onArea, onSpot }) {
  const { colors } = useUnistyles().theme;
  const [area, setArea] = useState(null);
  const between = (from, to, event) => areaAround([spotAt(from, event), spotAt(to, event)]);
  const handlers = usePointerDrag({
    takes: ({ shiftKey }) => scale === 1 || shiftKey,
    onClick: (point, event) => onSpot?.(spotAt(point, event)),
    onDrag: (...drag) => setArea(between(...drag)),
    onDrop(from, to, event) {
      setArea(null);
      onArea(between(from, to, event), event);
    },
    onCancel: () => setArea(null),
  });
  const box = {
    position: 'absolute',
    border: `1.5px solid ${colors.fill}`,
    borderRadius: 4,
    background: `${colors.fill}22`,
  };
  return (
    <div
      style={{ ...COVER, zIndex: overMarkers ? 1 : 0, cursor: scale === 1 ? 'crosshair' : 'grab' }}
      {...handlers}
    >
      {area && <div style={{ ...box, inset: insetOf(area) }} />}
    </div>
  );
}
