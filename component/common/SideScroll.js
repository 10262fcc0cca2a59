import { ScrollView } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';

/** One line that scrolls sideways, through the gutters to the edges of the screen. */
export function SideScroll({ gap, children }) {
  const { gutter } = useUnistyles().theme;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ marginHorizontal: -gutter }}
      contentContainerStyle={{ gap, paddingHorizontal: gutter }}
    >
      {children}
    </ScrollView>
  );
}
