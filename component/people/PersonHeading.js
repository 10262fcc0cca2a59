import { StyleSheet } from 'react-native-unistyles';
import { isLargeText } from '../../styles/largeText';
import { AppText } from '../common/AppText';
import { Face } from '../common/Face';
import { Row, Stack } from '../common/Layout';

const LONG_NAME = 24;

/** Someone's picture and name, for the top of a hero. */
export function PersonHeading({ person, eyebrow, caption }) {
  return (
    <Row wrap>
      <Face person={person} size={60} />
      <Stack fill gap={2} style={styles.words}>
        {Boolean(eyebrow) && (
          <AppText variant="eyebrow" color="onHeroSoft" maxFontSizeMultiplier={1.5}>
            {eyebrow}
          </AppText>
        )}
        <AppText
          variant={person.name.length > LONG_NAME ? 'strong' : 'subtitle'}
          color="onHero"
          maxFontSizeMultiplier={1.5}
        >
          {person.name}
        </AppText>
        {Boolean(caption) && (
          <AppText variant="caption" color="onHeroSoft">
            {caption}
          </AppText>
        )}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create((_theme, runtime) => ({
  words: { minWidth: isLargeText(runtime) ? 240 : 0 },
}));
