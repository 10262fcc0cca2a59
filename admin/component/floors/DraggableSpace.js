import { spaceTitle } from '@hereabouts/domain/wording';
import { addsToSelection, usePointerDrag } from '../../hooks/usePointerDrag';
import { BARE_BUTTON } from '../../styles/bareButton';
import { SpaceDot, dotKind, dotSize } from './SpaceDot';

const HANDLE = {
  ...BARE_BUTTON,
  display: 'flex',
  borderRadius: '50%',
  cursor: 'move',
  touchAction: 'none',
};
const ARROWS = { ArrowLeft: [-1, 0], ArrowRight: [1, 0], ArrowUp: [0, -1], ArrowDown: [0, 1] };
const STEP = { fine: 0.005, coarse: 0.05 };

/** `offset` is how far a move under way has got. `onMove(by)` shows more, and `onDrop(by)` ends it. */
export function DraggableSpace({
  space,
  drawn,
  spacing,
  selected,
  offset,
  onSelect,
  onOpen,
  onMove,
  onDrop,
}) {
  const between = (from, to) => ({
    x: (to.x - from.x) / drawn.width,
    y: (to.y - from.y) / drawn.height,
  });
  const handlers = usePointerDrag({
    onClick: (_point, event) => onSelect(addsToSelection(event)),
    onDrag: (from, to) => onMove(between(from, to)),
    onDrop: (from, to) => onDrop(between(from, to)),
    onCancel: () => onMove(null),
  });

  function pressKey(event) {
    // The map's own gesture would take these for a tap on the floor.
    if (['Enter', ' '].includes(event.key)) event.stopPropagation();
    if (event.key !== 'Enter' && !ARROWS[event.key]) return;
    event.preventDefault();
    if (event.key === 'Enter') onOpen();
    else nudge(event);
  }

  function nudge(event) {
    const [across, down] = ARROWS[event.key];
    const step = event.shiftKey ? STEP.coarse : STEP.fine;
    onMove({ x: (offset?.x ?? 0) + across * step, y: (offset?.y ?? 0) + down * step });
  }

  return (
    <button
      type="button"
      role="checkbox"
      aria-checked={selected}
      aria-label={spaceTitle(space)}
      title={spaceTitle(space)}
      style={HANDLE}
      // The space bar. A click that the pointer made has been handled already.
      onClick={(event) => event.detail === 0 && onSelect(true)}
      onKeyDownCapture={pressKey}
      onKeyUp={({ key }) => ARROWS[key] && offset && onDrop(offset)}
      {...handlers}
    >
      <SpaceDot
        kind={selected ? 'selected' : dotKind(space)}
        name={space.name}
        room={dotSize(spacing)}
      />
    </button>
  );
}
