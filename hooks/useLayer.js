import { useEffect, useState } from 'react';

// From the bottom: the screens, a sheet, then any dialogs.
const layers = [];

/**
 * Makes a view the top layer for as long as it is mounted. It gives the view's props, which keep a
 * screen reader and the keyboard out while another layer lies over it. In a browser the focus then
 * goes back to whatever opened that layer.
 */
export function useLayer() {
  const [opener] = useState(() => globalThis.document?.activeElement);
  const [{ covered, refocus }, tell] = useState({ covered: false });

  useEffect(() => {
    layers.at(-1)?.({ covered: true });
    layers.push(tell);
    return () => {
      layers.splice(layers.indexOf(tell), 1);
      layers.at(-1)?.({ covered: false, refocus: opener });
    };
  }, [opener]);

  useEffect(() => refocus?.focus({ preventScroll: true }), [refocus]);

  return { 'aria-hidden': covered, inert: covered };
}
