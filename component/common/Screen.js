import { useNavigation } from '@react-navigation/native';
import { startTransition, useEffect, useState } from 'react';
import { KeyboardAvoidingView, View, useWindowDimensions } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { COLUMN, GUTTER, TARGET } from '../../styles/theme';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Row, Stack } from './Layout';
import { OfflineBanner } from './OfflineBanner';
import { PlainView } from './PlainView';

const NARROW_PHONE = 375;
const NARROW_TITLE = { variant: 'headline', mostGrowth: 1.15 };
const BODY = { flex: 1, ...COLUMN };
const HEADER = { paddingTop: 18, paddingBottom: 10, paddingHorizontal: GUTTER + 4 };
const CONTROLS = { gap: 10, paddingTop: 4, paddingBottom: 8, paddingHorizontal: GUTTER };
const AS_WIDE_AS_BACK = { width: TARGET };

export function Heading({ eyebrow, title, variant = 'title', mostGrowth = 1.3, actions }) {
  return (
    <Row gap={8}>
      <Stack fill gap={1}>
        {eyebrow && (
          <AppText variant="eyebrow" color="action" maxFontSizeMultiplier={1.2}>
            {eyebrow}
          </AppText>
        )}
        <AppText
          variant={variant}
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={mostGrowth}
        >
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
      {actions || <PlainView style={AS_WIDE_AS_BACK} />}
    </Row>
  );
}

/** The frame of every screen: a tab's large title, or with `back` a bar that leads back. */
export function Screen({ back, controls, footer, children, ...heading }) {
  const narrow = useWindowDimensions().width < NARROW_PHONE;
  // The title answers the tap, and the rest follows without holding up touches.
  const [titleIsDrawn, setTitleIsDrawn] = useState(!heading.title);
  useEffect(() => startTransition(() => setTitleIsDrawn(true)), []);
  return (
    <View style={styles.screen}>
      <OfflineBanner />
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <PlainView style={BODY}>
          {heading.title && (
            <PlainView style={HEADER}>
              {back ? (
                <BackBar {...heading} />
              ) : (
                <Heading {...(narrow && NARROW_TITLE)} {...heading} />
              )}
            </PlainView>
          )}
          {titleIsDrawn && (
            <>
              {controls && <PlainView style={CONTROLS}>{controls}</PlainView>}
              <Stack fill gap={0}>
                {children}
              </Stack>
              {footer && <View style={styles.footer}>{footer}</View>}
            </>
          )}
        </PlainView>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  screen: { flex: 1, paddingTop: runtime.insets.top, backgroundColor: theme.colors.background },
  footer: {
    gap: 10,
    paddingTop: 10,
    paddingHorizontal: theme.gutter,
    paddingBottom: runtime.insets.bottom + 16,
  },
}));
