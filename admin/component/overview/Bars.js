import Svg, { Rect } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';
import { AppText } from '../../../component/common/AppText';
import { Row } from '../../../component/common/Layout';

/** Series differ by being solid or hollow, so that no chart depends on colour. */
export function Bar({ tone = 'action', hollow, ...box }) {
  const { colors } = useUnistyles().theme;
  const paint = hollow
    ? { fill: colors.surface, stroke: colors.textMuted, strokeWidth: 1.5 }
    : { fill: colors[tone] };
  return <Rect rx={3} {...paint} {...box} />;
}

export function Legend({ series }) {
  return (
    <Row wrap gap={18} aria-hidden>
      {series.map(({ label, tone, hollow }) => (
        <Row key={label} gap={6}>
          <Svg width={14} height={14}>
            <Bar x={1} y={1} width={12} height={12} tone={tone} hollow={hollow} />
          </Svg>
          <AppText variant="caption" color="textSoft">
            {label}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}
