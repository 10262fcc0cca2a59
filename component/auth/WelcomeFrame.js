import { StatusBar } from 'expo-status-bar';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '../common/AppText';
import { HeroBackdrop } from '../common/Hero';
import { Stack } from '../common/Layout';
import { Logo } from '../common/Logo';

export function WelcomeFrame({ title, message, children }) {
  return (
    <View style={styles.page}>
      <StatusBar style="light" />
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View style={styles.brand}>
          <HeroBackdrop />
          <Stack gap={8} style={styles.pitch}>
            <Logo size={68} />
            <AppText
              variant="display"
              color="onHero"
              maxFontSizeMultiplier={1.2}
              style={styles.name}
            >
              Hereabouts
            </AppText>
            <AppText variant="lead" color="onHeroSoft" maxFontSizeMultiplier={1.2}>
              Plan your week, find your people and get a desk near them.
            </AppText>
          </Stack>
        </View>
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
  // The brand gives way to the keyboard, so that the form never has to.
  brand: {
    flex: 1,
    minHeight: runtime.insets.top + 40,
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: theme.colors.heroTo,
  },
  pitch: { ...theme.column, paddingHorizontal: 28, paddingBottom: 24 },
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
