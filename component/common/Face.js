import { Image } from 'expo-image';
import { memo } from 'react';
import { Text } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useServerImage } from '../../hooks/useServerImage';
import { PlainView } from './PlainView';

const RIM = 2;
const INSIDE_RIM = { position: 'absolute', top: RIM, right: RIM, bottom: RIM, left: RIM };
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
  const photo = useServerImage(person.avatarUrl);
  return (
    <PlainView aria-hidden style={{ width: size, height: size }}>
      <Text allowFontScaling={false} style={styles.circle(toneOf(person.name), size)}>
        {initialsOf(person.name)}
      </Text>
      {photo && (
        <Image
          source={photo}
          recyclingKey={photo.uri}
          accessibilityLabel=""
          style={{ ...INSIDE_RIM, borderRadius: size / 2 }}
        />
      )}
    </PlainView>
  );
});

const styles = StyleSheet.create((theme) => ({
  circle: (tone, size) => ({
    height: size,
    borderRadius: size / 2,
    borderWidth: RIM,
    borderColor: theme.colors.surface,
    backgroundColor: theme.colors[`${tone}Soft`],
    color: theme.colors[tone],
    fontFamily: theme.type.strong.fontFamily,
    fontSize: size * 0.34,
    lineHeight: size - 2 * RIM,
    textAlign: 'center',
  }),
}));
