import { View } from 'react-native';
import { PlainView } from './PlainView';

function box(layout, { fill, ...props }) {
  const own = fill ? { ...layout, flex: 1 } : layout;
  if ('style' in props) return <View {...props} style={[own, props.style]} />;
  return <PlainView {...props} style={own} />;
}

export function Row({ gap = 12, wrap, align = 'center', justify, ...props }) {
  const flexWrap = wrap ? 'wrap' : undefined;
  return box(
    { flexDirection: 'row', flexWrap, gap, alignItems: align, justifyContent: justify },
    props,
  );
}

export const Stack = ({ gap = 12, align, ...props }) => box({ gap, alignItems: align }, props);
