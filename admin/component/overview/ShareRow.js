import Svg from 'react-native-svg';
import { AppText } from '../../../component/common/AppText';
import { Row, Stack } from '../../../component/common/Layout';
import { Bar } from './Bars';

/** A named bar of `share`, from 0 to 1, inside a hollow one of `reach`. `caption` says the same. */
export function ShareRow({ name, caption, share, reach, tone, strong }) {
  const height = strong ? 16 : 10;
  const bar = (part, look) =>
    part > 0 && <Bar x={1} y={1} width={`${part * 99}%`} height={height} {...look} />;
  return (
    <Stack gap={4} role="listitem">
      <Row wrap gap={4} justify="space-between">
        <AppText variant={strong ? 'control' : 'body'}>{name}</AppText>
        <AppText variant="caption" color="textSoft">
          {caption}
        </AppText>
      </Row>
      <Svg width="100%" height={height + 2} aria-hidden>
        {bar(1, { tone: 'neutralSoft' })}
        {bar(reach, { hollow: true })}
        {bar(share, { tone })}
      </Svg>
    </Stack>
  );
}
