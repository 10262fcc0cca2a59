import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { COVER } from '../../styles/cover';

const CORNERS =
  'M2 24V12Q2 2 12 2H24M76 2H88Q98 2 98 12V24M98 76V88Q98 98 88 98H76M24 98H12Q2 98 2 88V76';

/** Frames a camera's picture, with corners that show where to aim. */
export function Viewfinder({ children }) {
  const { colors } = useUnistyles().theme;
  return (
    <View style={styles.window}>
      {children}
      <View aria-hidden style={styles.guide}>
        <Svg width="62%" height="62%" viewBox="0 0 100 100">
          <Path
            d={CORNERS}
            fill="none"
            stroke={colors.onHero}
            strokeWidth={2.5}
            strokeLinecap="round"
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  window: {
    flex: 1,
    minHeight: 160,
    overflow: 'hidden',
    borderRadius: theme.radius.hero,
    backgroundColor: theme.colors.heroTo,
  },
  guide: { ...COVER, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
}));
