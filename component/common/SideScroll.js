import { ScrollView } from 'react-native';
import { GUTTER } from '../../styles/theme';

/** One line that scrolls sideways, through the gutters to the edges of the screen. */
export function SideScroll({ gap, children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ marginHorizontal: -GUTTER }}
      contentContainerStyle={{ gap, paddingHorizontal: GUTTER }}
    >
      {children}
    </ScrollView>
  );
}
