import { memo, useCallback, useLayoutEffect, useRef } from 'react';

/** Like `memo`, for a control that is given a new `onPress` each time that its screen is drawn. */
export function memoPressable(Control) {
  const Memoised = memo(Control);
  return function MemoPressable({ onPress, ...props }) {
    const latest = useRef(null);
    useLayoutEffect(() => {
      latest.current = onPress;
    });
    const press = useCallback(() => latest.current(), []);
    return <Memoised {...props} onPress={press} />;
  };
}
