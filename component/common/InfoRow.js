import { useWindowDimensions } from 'react-native';
import { isLargeText } from '../../styles/largeText';
import { AppText } from './AppText';
import { Icon, IconTile } from './Icon';
import { Row, Stack } from './Layout';

/** It only adorns the words beside it, and gives them its room when they are large. */
export function SideTile({ icon, tone }) {
  return isLargeText(useWindowDimensions()) ? null : <IconTile name={icon} tone={tone} />;
}

/** The usual content of a card: an icon or `leading`, two lines, then `trailing` or a chevron. */
export function InfoRow({ icon, tone, leading, title, caption, trailing, chevron }) {
  return (
    <Row>
      {icon ? <SideTile icon={icon} tone={tone} /> : leading}
      <Stack fill gap={2}>
        <AppText variant="strong">{title}</AppText>
        {Boolean(caption) && (
          <AppText variant="caption" color="textSoft">
            {caption}
          </AppText>
        )}
      </Stack>
      {trailing}
      {chevron && <Icon name="chevron-forward" size={18} />}
    </Row>
  );
}
