import { AppText } from './AppText';
import { IconTile } from './Icon';
import { Row, Stack } from './Layout';

export function HeroHeading({ eyebrow, title, caption, icon }) {
  return (
    <Row>
      <Stack fill gap={3}>
        <AppText variant="eyebrow" color="onHeroSoft">
          {eyebrow}
        </AppText>
        <AppText variant="headline" color="onHero" maxFontSizeMultiplier={1.3}>
          {title}
        </AppText>
        <AppText color="onHeroSoft">{caption}</AppText>
      </Stack>
      <IconTile name={icon} tone="hero" size={56} />
    </Row>
  );
}
