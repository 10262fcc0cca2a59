import { useIsFocused } from '@react-navigation/native';
import { memo, useDeferredValue } from 'react';

const Held = memo(
  function Held({ children }) {
    return children;
  },
  (_before, { seen }) => !seen,
);

/** Leaves its children as they are while their screen is out of sight, and catches up afterwards. */
export const WhileSeen = ({ children }) => (
  <Held seen={useDeferredValue(useIsFocused())}>{children}</Held>
);
