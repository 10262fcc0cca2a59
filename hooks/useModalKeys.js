import { useEffect, useEffectEvent, useRef } from 'react';
import { Platform } from 'react-native';

const TAB_STOPS = ':is(button, input, textarea, [tabindex]):not(:disabled, [tabindex="-1"])';

function holdKeyboard(panel, onLeave) {
  // A dialog that opens over the panel handles its own keys.
  const isOurs = ({ target }) => (target.closest('[aria-modal]') ?? panel) === panel;

  function keepTabInside(event) {
    if (event.key !== 'Tab' || !isOurs(event)) return;
    const stops = [...panel.querySelectorAll(TAB_STOPS)];
    if (event.shiftKey) stops.reverse();
    if (stops.slice(0, -1).includes(event.target)) return;
    event.preventDefault();
    stops[0].focus();
  }
  // Dialogs close as the key comes up, so one that opened as it went down would close at once.
  const leaveOnEscape = (event) => event.key === 'Escape' && isOurs(event) && onLeave();

  const listening = new AbortController();
  const options = { capture: true, signal: listening.signal };
  document.addEventListener('keydown', keepTabInside, options);
  document.addEventListener('keyup', leaveOnEscape, options);
  panel.focus({ preventScroll: true });
  return () => listening.abort();
}

/** Gives the ref for a modal panel. In a browser it keeps the focus, and Escape asks to leave. */
export function useModalKeys(onLeave) {
  const panel = useRef(null);
  const leave = useEffectEvent(onLeave);
  useEffect(
    () => (Platform.OS === 'web' ? holdKeyboard(panel.current, () => leave()) : undefined),
    [],
  );
  return panel;
}
