import { Platform, View } from 'react-native';

export const IN_CORNER = { position: 'absolute', top: 0, left: 0 };

/** Holds its children centred on a point of its parent. */
export function CentredOn({ point: { x, y }, scale = 1, children }) {
  // In a browser each View's style becomes a CSS rule, and hundreds of those take seconds to add.
  if (Platform.OS === 'web') {
    const transform = `translate(${x}px, ${y}px) translate(-50%, -50%) scale(${scale})`;
    return <div style={{ ...IN_CORNER, display: 'flex', transform }}>{children}</div>;
  }
  const transform = [
    { translateX: x },
    { translateY: y },
    { translateX: '-50%' },
    { translateY: '-50%' },
    { scale },
  ];
  return <View style={{ ...IN_CORNER, transform }}>{children}</View>;
}
