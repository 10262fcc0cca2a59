import { useDeferredValue, useMemo } from 'react';
import { COVER } from '../../styles/cover';
import { PlainView } from './PlainView';

// With `willChange`, a browser fades the view without painting it again.
const FULL = { flex: 1, willChange: 'opacity' };
const FADED = { opacity: 0.4 };

/** Fills its parent. While `outdated` it is faded, takes no taps and is hidden from a screen reader. */
export function Fading({ outdated, style, children }) {
  return (
    <PlainView collapsable={false} aria-hidden={outdated} style={[FULL, outdated && FADED, style]}>
      {children}
      {/* `pointerEvents` would make a browser restyle every view inside. */}
      {outdated && <PlainView collapsable={false} style={COVER} />}
    </PlainView>
  );
}

/**
 * Draws each change to its children after a tap has been answered, and without holding up the next.
 * `subject`, a string, says what they show: when it changes, the old ones fade at once. Keep the
 * state of a text field inside it, or typing would lag.
 */
export function Deferred({ subject, children }) {
  const shown = useDeferredValue(useMemo(() => ({ subject, children }), [subject, children]));
  return <Fading outdated={shown.subject !== subject}>{shown.children}</Fading>;
}

/** Leaves its children out of the first frame, and then draws them without holding up touches. */
export const AfterFirstFrame = ({ children }) => useDeferredValue(true, false) && children;
