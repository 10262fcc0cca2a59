import { useEffect, useEffectEvent, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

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

/**
 * Gives the ref for a modal panel, which Android's back button or a browser's Escape asks to leave.
 * In a browser the focus moves into the panel, and stays there.
 */
export function useModalKeys(onLeave) {
  const [panel, setPanel] = useState(null);
  const leave = useEffectEvent(onLeave);
  useEffect(() => {
    if (!panel) return undefined;
    if (Platform.OS === 'web') return holdKeyboard(panel, () => leave());
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      leave();
      return true;
    });
    return () => back.remove();
  }, [panel]);
  return setPanel;
}
