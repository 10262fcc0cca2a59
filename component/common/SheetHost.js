import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useState,
} from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useLayer } from '../../hooks/useLayer';
import { COVER } from '../../styles/cover';
import { afterTap } from '../../utils/afterTap';
import { PlainView } from './PlainView';
import { Scrim } from './Scrim';

const ScrimContext = createContext(null);

/** Dims the screens while the caller is mounted, or until it calls the function that this gives. */
export function useScrim(onPress) {
  const setScrim = useContext(ScrimContext);
  const press = useEffectEvent(onPress);
  useLayoutEffect(() => {
    setScrim({ onPress: () => press() });
    return () => setScrim(null);
  }, [setScrim]);
  return () => setScrim(null);
}

function Opening({ onClose }) {
  useScrim(onClose);
  return null;
}

/** For a sheet with a large form: the scrim answers the tap before the form is set up. */
export const scrimFirst = (FormSheet) =>
  function ScrimFirst(props) {
    const [isDimmed, setIsDimmed] = useState(false);
    // Not a transition, in which the sheet would wait for the screen behind it to be drawn again.
    useEffect(() => {
      afterTap(() => setIsDimmed(true));
    }, []);
    return isDimmed ? <FormSheet {...props} /> : <Opening {...props} />;
  };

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
