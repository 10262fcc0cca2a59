import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '../common/AppText';
import { HeroBackdrop } from '../common/Hero';
import { Stack } from '../common/Layout';
import { Logo } from '../common/Logo';

const HEIGHT_FOR = { name: 84, everything: 250 };

/** It gives way to the keyboard and to large text, and shows only what still fits whole. */
function Brand() {
  const [height, setHeight] = useState(Infinity);
  const roomy = height >= HEIGHT_FOR.everything;
  return (
    <View style={styles.brand}>
      <HeroBackdrop />
      <View
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        style={styles.pitch}
      >
        {roomy && <Logo size={68} />}
        {height >= HEIGHT_FOR.name && (
          <AppText variant="display" color="onHero" allowFontScaling={false} style={styles.name}>
            Hereabouts
          </AppText>
        )}
        {roomy && (
          <AppText variant="lead" color="onHeroSoft" maxFontSizeMultiplier={1.2}>
            Plan your week, find your people and get a desk near them.
          </AppText>
        )}
      </View>
    </View>
  );
}

export function WelcomeFrame({ title, message, children }) {
  return (
    <View style={styles.page}>
      <StatusBar style="light" />
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <Brand />
        <View style={styles.panel}>
          <ScrollView keyboardShouldPersistTaps="handled" bounces={false}>
            <Stack gap={16} style={styles.form}>
              <Stack gap={6}>
                <AppText variant="subtitle" role="heading">
                  {title}
                </AppText>
                <AppText color="textSoft">{message}</AppText>
              </Stack>
              {children}
            </Stack>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  page: { flex: 1, backgroundColor: theme.colors.surface },
  brand: {
    flex: 1,
    minHeight: runtime.insets.top + 40,
    paddingTop: runtime.insets.top,
    overflow: 'hidden',
    backgroundColor: theme.colors.heroTo,
  },
  pitch: {
    ...theme.column,
    flex: 1,
    gap: 8,
    justifyContent: 'center',
    paddingHorizontal: 28,
    paddingBottom: 24,
  },
  name: { marginTop: 12 },
  panel: {
    flexShrink: 1,
    marginTop: -theme.radius.hero,
    borderTopLeftRadius: theme.radius.hero,
    borderTopRightRadius: theme.radius.hero,
    backgroundColor: theme.colors.surface,
  },
  form: {
    ...theme.column,
    minHeight: 340,
    padding: 24,
    paddingTop: 30,
    paddingBottom: runtime.insets.bottom + 24,
  },
}));
