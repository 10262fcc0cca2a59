import { AppText } from './AppText';
import { Icon, IconTile } from './Icon';
import { Row, Stack } from './Layout';

/** The usual content of a card: an icon or `leading`, two lines, then `trailing` or a chevron. */
export function InfoRow({ icon, tone, leading, title, caption, trailing, chevron }) {
  return (
    <Row>
      {icon ? <IconTile name={icon} tone={tone} /> : leading}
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
