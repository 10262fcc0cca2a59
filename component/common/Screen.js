import { useNavigation } from '@react-navigation/native';
import { createContext, useState } from 'react';
import { KeyboardAvoidingView, Platform, View, useWindowDimensions } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Row, Stack } from './Layout';
import { OfflineBanner } from './OfflineBanner';

const NARROW_PHONE = 375;

/** Tells the screen whether a sheet lies over it. */
export const CoverContext = createContext(null);

export function Heading({ eyebrow, title, variant = 'title', actions }) {
  return (
    <Row gap={8}>
      <Stack fill gap={1}>
        {eyebrow && (
          <AppText variant="eyebrow" color="action" maxFontSizeMultiplier={1.5}>
            {eyebrow}
          </AppText>
        )}
        <AppText variant={variant} role="heading" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {title}
        </AppText>
      </Stack>
      {actions}
    </Row>
  );
}

function BackBar({ title, actions }) {
  const navigation = useNavigation();
  return (
    <Row gap={8}>
      <IconButton label="Back" icon="chevron-back" onPress={navigation.goBack} />
      <Stack fill>
        <AppText
          variant="subtitle"
          role="heading"
          centred
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </AppText>
      </Stack>
      {actions || <View style={styles.balance} />}
    </Row>
  );
}

/** The frame of every screen: a tab's large title, or with `back` a bar that leads back. */
export function Screen({ back, controls, footer, children, ...heading }) {
  const [covered, setCovered] = useState(false);
  const narrow = useWindowDimensions().width < NARROW_PHONE;
  // A browser keeps a screen reader inside a sheet. A phone does not.
  const hidden = covered && Platform.OS !== 'web';
  return (
    <CoverContext value={setCovered}>
      <View aria-hidden={hidden} style={styles.screen}>
        <OfflineBanner />
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <View style={styles.column}>
            {heading.title && (
              <View style={styles.header}>
                {back ? (
                  <BackBar {...heading} />
                ) : (
                  <Heading variant={narrow ? 'headline' : 'title'} {...heading} />
                )}
              </View>
            )}
            {controls && <View style={styles.controls}>{controls}</View>}
            <Stack fill gap={0}>
              {children}
            </Stack>
            {footer && <View style={styles.footer}>{footer}</View>}
          </View>
        </KeyboardAvoidingView>
      </View>
    </CoverContext>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  screen: { flex: 1, paddingTop: runtime.insets.top, backgroundColor: theme.colors.background },
  column: { flex: 1, ...theme.column },
  header: { paddingTop: 18, paddingBottom: 10, paddingHorizontal: theme.gutter + 4 },
  controls: { gap: 10, paddingTop: 4, paddingBottom: 8, paddingHorizontal: theme.gutter },
  balance: { width: theme.target },
  footer: {
    gap: 10,
    paddingTop: 10,
    paddingHorizontal: theme.gutter,
    paddingBottom: runtime.insets.bottom + 16,
  },
}));
