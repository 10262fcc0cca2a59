import { Image } from 'expo-image';
import { memo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useServerImage } from '../../hooks/useServerImage';
import { COVER } from '../../styles/cover';
import { AppText } from './AppText';

const TONES = ['action', 'accent', 'danger', 'warning', 'success'];

const mixIn = (hash, letter) => (hash * 2 + letter.codePointAt(0)) % 9973;
const toneOf = (name) => TONES[[...name].reduce(mixIn, 0) % TONES.length];

function initialsOf(name) {
  const [first, ...rest] = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0]);
  return (first + (rest.at(-1) ?? '')).toUpperCase();
}

/** The initials show until the photo, if there is one, has loaded over them. */
export const Face = memo(function Face({ person, size = 44 }) {
  const tone = toneOf(person.name);
  const photo = useServerImage(person.avatarUrl);
  return (
    <View aria-hidden style={styles.circle(tone, size)}>
      <AppText variant="strong" color={tone} allowFontScaling={false} style={styles.initials(size)}>
        {initialsOf(person.name)}
      </AppText>
      {photo && (
        <Image
          source={photo}
          recyclingKey={photo.uri}
          accessibilityLabel=""
          style={{ ...COVER, borderRadius: size / 2 }}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create((theme) => ({
  circle: (tone, size) => ({
    width: size,
    height: size,
    borderRadius: size / 2,
    borderWidth: 2,
    borderColor: theme.colors.surface,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.colors[`${tone}Soft`],
  }),
  initials: (size) => ({ fontSize: size * 0.34, lineHeight: size * 0.5 }),
}));
