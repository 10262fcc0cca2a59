import { AppText } from './AppText';
import { IconTile } from './Icon';
import { Row, Stack } from './Layout';

const LONG_TITLE = 24;

export function HeroHeading({ eyebrow, title, caption, icon }) {
  return (
    <Row>
      <Stack fill gap={3}>
        <AppText variant="eyebrow" color="onHeroSoft" maxFontSizeMultiplier={1.5}>
          {eyebrow}
        </AppText>
        <AppText
          variant={title?.length > LONG_TITLE ? 'subtitle' : 'headline'}
          color="onHero"
          maxFontSizeMultiplier={1.2}
        >
          {title}
        </AppText>
        {Boolean(caption) && (
          <AppText color="onHeroSoft" maxFontSizeMultiplier={1.6}>
            {caption}
          </AppText>
        )}
      </Stack>
      <IconTile name={icon} tone="hero" size={56} />
    </Row>
  );
}
