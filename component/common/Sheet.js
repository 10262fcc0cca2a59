import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { createContext, useCallback, useContext, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { DISCARD_QUESTION } from '../../constants/discardQuestion';
import { useConfirm } from '../../context/ConfirmContext';
import { useModalKeys } from '../../hooks/useModalKeys';
import { COVER } from '../../styles/cover';
import { IconButton } from './Button';
import { CoverContext, Heading } from './Screen';
import { Scrim } from './Scrim';

export const InSheetContext = createContext(false);

// The library's own background and handle announce themselves as sliders.
const Background = () => <View style={styles.background} />;
const Handle = () => <View style={styles.handle} />;

/** Open for as long as it is mounted. With `unsaved`, closing it asks first. */
export function Sheet({ eyebrow, title, unsaved, onClose, children }) {
  const sheet = useRef(null);
  const mounted = useRef(false);
  const confirm = useConfirm();
  const cover = useContext(CoverContext);

  const requestClose = useCallback(async () => {
    if (!unsaved || (await confirm(DISCARD_QUESTION))) sheet.current?.dismiss();
  }, [unsaved, confirm]);

  useEffect(() => {
    const opened = sheet.current;
    mounted.current = true;
    cover(true);
    opened.present();
    return () => {
      mounted.current = false;
      cover(false);
      opened.dismiss();
    };
  }, [cover]);

  const panel = useModalKeys(requestClose);

  const Backdrop = useCallback(() => <Scrim onPress={requestClose} />, [requestClose]);

  return (
    <BottomSheetModal
      ref={sheet}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      topInset={useSafeAreaInsets().top + 12}
      enablePanDownToClose={!unsaved}
      enableOverDrag={false}
      overDragResistanceFactor={0}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      // A sheet slides away after it is unmounted, and must not then close its successor.
      onDismiss={() => mounted.current && onClose()}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <InSheetContext value={true}>
          <View
            ref={panel}
            tabIndex={-1}
            role="dialog"
            aria-modal
            aria-label={title}
            style={styles.content}
          >
            <Heading
              eyebrow={eyebrow}
              title={title}
              variant="headline"
              actions={<IconButton label="Close" icon="close" onPress={requestClose} />}
            />
            {children}
          </View>
        </InSheetContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  background: {
    ...COVER,
    borderTopLeftRadius: theme.radius.hero,
    borderTopRightRadius: theme.radius.hero,
    backgroundColor: theme.colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: 2,
    backgroundColor: theme.colors.borderStrong,
  },
  content: {
    ...theme.column,
    gap: 12,
    paddingHorizontal: theme.gutter + 4,
    paddingBottom: runtime.insets.bottom + 20,
    // It takes the focus only to be announced.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
