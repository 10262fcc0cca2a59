import { useRef } from 'react';

const CLICK_SLACK = 4;

/**
 * Handlers for a DOM element that can be clicked or dragged. `onDrag` and `onDrop` get where the
 * pointer went down and where it is, and the event. `takes(event)` may leave a press to the map.
 */
export function usePointerDrag({ takes = () => true, onClick, onDrag, onDrop, onCancel }) {
  const press = useRef(null);
  const pointOf = ({ clientX, clientY }) => ({ x: clientX, y: clientY });
  return {
    // On the way down, so that the map's own pan gesture never hears of it.
    onPointerDownCapture(event) {
      if (event.button !== 0 || !takes(event)) return;
      event.stopPropagation();
      event.currentTarget.setPointerCapture(event.pointerId);
      press.current = { from: pointOf(event), dragged: false };
    },
    onPointerMoveCapture(event) {
      if (!press.current) return;
      event.stopPropagation();
      const [{ from }, to] = [press.current, pointOf(event)];
      press.current.dragged ||= Math.hypot(to.x - from.x, to.y - from.y) > CLICK_SLACK;
      if (press.current.dragged) onDrag(from, to, event);
    },
    onPointerUp(event) {
      const ended = press.current;
      press.current = null;
      if (ended?.dragged) onDrop(ended.from, pointOf(event), event);
      else if (ended) onClick?.(pointOf(event), event);
    },
    onPointerCancel() {
      press.current = null;
      onCancel();
    },
  };
}

export const addsToSelection = ({ shiftKey, ctrlKey, metaKey }) => shiftKey || ctrlKey || metaKey;
