import { dotted, spaceTitle } from '@hereabouts/domain/wording';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Stack } from '../common/Layout';
import { UnavailableTag, sizeOf, tagsOf } from './SpaceCard';
import { ViewBookingButton } from './ViewBookingButton';

const HINT = { title: 'Pick a space', caption: 'Tap a marker to see it and book it.' };
const NONE_FREE = {
  title: 'Nothing free here',
  caption: 'Try another floor, other hours or fewer features.',
};

const describe = (space) => ({
  title: spaceTitle(space),
  caption: dotted(
    space.zone ?? space.floorName,
    sizeOf(space),
    ...tagsOf(space).map(({ label }) => label),
  ),
});

function Action({ space, onPick }) {
  if (space.ownBookingId)
    return <ViewBookingButton id={space.ownBookingId} space={space} kind="soft" />;
  if (!space.available) return <UnavailableTag space={space} />;
  return (
    <Button
      compact
      label="Book"
      needsConnection
      spoken={`Book ${spaceTitle(space)}`}
      onPress={() => onPick(space)}
    />
  );
}

/** The card under the map. Its height is steady, so that the map does not jump at each tap. */
export function PickedSpace({ space, anyFree, onPick }) {
  const unpicked = anyFree ? HINT : NONE_FREE;
  const { title, caption } = space ? describe(space) : unpicked;
  return (
    <Card action={space && <Action space={space} onPick={onPick} />}>
      <Stack gap={1} aria-live="polite" style={styles.lines}>
        <AppText variant="strong" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {title}
        </AppText>
        <AppText variant="caption" color="textSoft" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {caption}
        </AppText>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  lines: { minHeight: 58, marginVertical: -4, justifyContent: 'center' },
});
