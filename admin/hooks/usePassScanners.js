import { PASS_LENGTH } from '@hereabouts/domain/schemas/entry';
import { useEffect, useEffectEvent, useRef } from 'react';

const A_PASS = new RegExp(`^[\\dA-F]{${PASS_LENGTH}}$`, 'i');
const HELD_UP_MS = 3000;

/**
 * A USB scanner types a pass and presses Enter or Tab, wherever the focus is. This catches it
 * there, and keeps that Enter from pressing a button.
 */
export function useKeyboardScanner(onPass) {
  const report = useEffectEvent(onPass);
  useEffect(() => {
    let typed = '';
    function onKey(event) {
      if (event.key?.length === 1) typed = (typed + event.key).slice(-PASS_LENGTH);
      if (!['Enter', 'Tab'].includes(event.key)) return;
      if (A_PASS.test(typed)) {
        event.preventDefault();
        event.stopPropagation();
        report(typed, event.target);
      }
      typed = '';
    }
    document.addEventListener('keydown', onKey, true);
    return () => document.removeEventListener('keydown', onKey, true);
  }, []);
}

/** A pass admits once, so one that stays in front of the webcam must be sent once. */
export function useOncePerShowing(onCode) {
  const inView = useRef(new Map());
  return (code) => {
    if (!inView.current.has(code)) onCode(code);
    clearTimeout(inView.current.get(code));
    inView.current.set(
      code,
      setTimeout(() => inView.current.delete(code), HELD_UP_MS),
    );
  };
}
