import { create } from 'qrcode';
import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

/** Put it on the theme's `paper`, with a margin: a reader needs dark on white. */
export const QrCode = memo(function QrCode({ value, size }) {
  const { ink } = useUnistyles().theme.colors;
  const { size: side, data } = create(value).modules;
  const squares = Array.from(data, (dark, index) =>
    dark ? `M${index % side} ${Math.floor(index / side)}h1v1h-1z` : '',
  );
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${side} ${side}`}>
      <Path d={squares.join('')} fill={ink} />
    </Svg>
  );
});
