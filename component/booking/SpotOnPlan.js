import { dotted, spaceTitle } from '@hereabouts/domain/wording';
import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useSite } from '../../hooks/useAccount';
import { useFloorImage } from '../../hooks/useFloorImage';
import { useSpace } from '../../hooks/useSpaces';
import { COVER } from '../../styles/cover';
import { Icon } from '../common/Icon';
import { Shorthand } from '../common/Shorthand';

const PIN = 32;

/** The part of its floor's plan that holds a space. A booking's space comes without its position. */
export function SpotOnPlan({ siteId, space, range = {} }) {
  const floor = useSite(siteId)?.floors.find(({ id }) => id === space.floorId);
  const image = useFloorImage(floor ?? {});
  const { data, isError } = useSpace(space.id, range);
  const [broken, setBroken] = useState(false);
  if (!floor || broken || (isError && !data)) return null;
  // A point so far across the image then lies just as far across the frame, however it is cropped.
  const spot = data && { left: `${data.x * 100}%`, top: `${data.y * 100}%` };
  return (
    <Shorthand
      spoken={`${spaceTitle(space)} on the plan: ${dotted(floor.name, space.zone)}`}
      style={styles.frame}
    >
      {spot && (
        <>
          <View style={styles.crop}>
            <Image
              source={image}
              accessibilityLabel=""
              contentPosition={spot}
              onError={() => setBroken(true)}
              style={COVER}
            />
          </View>
          <View style={[styles.pin, spot]}>
            <Icon name="location" size={16} color="onFill" />
          </View>
        </>
      )}
    </Shorthand>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: {
    width: '100%',
    aspectRatio: 2,

    borderWidth: 1,
    borderColor: theme.colors.border,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.surface,
  },
  crop: { ...COVER, overflow: 'hidden', borderRadius: theme.radius.card },
  pin: {
    position: 'absolute',
    width: PIN,
    height: PIN,
    margin: -PIN / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: theme.colors.onFill,
    borderRadius: PIN / 2,
    backgroundColor: theme.colors.fill,
    boxShadow: `0 2px 8px ${theme.colors.scrim}`,
  },
}));
