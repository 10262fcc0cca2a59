import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { createContext, startTransition, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { DISCARD_QUESTION } from '../../constants/discardQuestion';
import { useConfirm } from '../../context/ConfirmContext';
import { useBackButton } from '../../hooks/useBackButton';
import { useLayer } from '../../hooks/useLayer';
import { useModalKeys } from '../../hooks/useModalKeys';
import { COVER } from '../../styles/cover';
import { IconButton } from './Button';
import { Heading } from './Screen';
import { useScrim } from './SheetHost';

export const InSheetContext = createContext(false);

// The library's own background and handle announce themselves as sliders.
const Background = () => <View style={styles.background} />;
const Handle = () => <View style={styles.handle} />;

function Panel({ eyebrow, title, onLeave, children }) {
  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled">
      <InSheetContext value={true}>
        <View
          ref={useModalKeys(onLeave)}
          collapsable={false}
          tabIndex={-1}
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onLeave}
          {...useLayer()}
          style={styles.content}
        >
          <Heading
            eyebrow={eyebrow}
            title={title}
            variant="headline"
            actions={<IconButton label="Close" icon="close" onPress={onLeave} />}
          />
          {children}
        </View>
      </InSheetContext>
    </BottomSheetScrollView>
  );
}

function OpenSheet({ unsaved, onClose, ...panel }) {
  const sheet = useRef(null);
  const mounted = useRef(false);
  const confirm = useConfirm();
  const liftScrim = useScrim(requestClose);
  useBackButton(requestClose);

  async function requestClose() {
    if (unsaved && !(await confirm(DISCARD_QUESTION))) return;
    liftScrim();
    startTransition(close);
  }

  // A sheet slides away after it is unmounted, and must not then close its successor.
  const close = () => mounted.current && onClose();

  useEffect(() => {
    const opened = sheet.current;
    mounted.current = true;
    opened.present();
    return () => {
      mounted.current = false;
      opened.dismiss();
    };
  }, []);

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
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={close}
    >
      <Panel {...panel} onLeave={requestClose} />
    </BottomSheetModal>
  );
}

/**
 * Open for as long as it is mounted. With `unsaved`, closing it asks first. It steps aside while a
 * link or a notice has opened another screen.
 */
export const Sheet = (props) => useIsFocused() && <OpenSheet {...props} />;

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
