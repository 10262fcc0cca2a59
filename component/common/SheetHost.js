import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useLayer } from '../../hooks/useLayer';
import { COVER } from '../../styles/cover';
import { PlainView } from './PlainView';
import { Scrim } from './Scrim';

/** Takes `{ onPress }` to dim the screens, and null to stop. */
export const ScrimContext = createContext(null);

function Screens({ children }) {
  return (
    <View collapsable={false} {...useLayer()} style={styles.screens}>
      {children}
    </View>
  );
}

/** Lets sheets open over its children. The scrim is kept ready here, to answer a tap at once. */
export function SheetHost({ children }) {
  const [scrim, setScrim] = useState(null);
  return (
    <ScrimContext value={setScrim}>
      <BottomSheetModalProvider>
        <Screens>{children}</Screens>
        <PlainView style={[COVER, !scrim && { display: 'none' }]}>
          <Scrim onPress={() => scrim?.onPress()} />
        </PlainView>
      </BottomSheetModalProvider>
    </ScrimContext>
  );
}

const styles = StyleSheet.create((theme) => ({
  screens: { flex: 1, backgroundColor: theme.colors.background },
}));
