import { dotted } from '@hereabouts/domain/wording';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useUnistyles } from 'react-native-unistyles';
import { afterTap } from '../utils/afterTap';

const documentTitle = { formatter: (options) => dotted(options?.title, 'Hereabouts') };

export function ThemedNavigation({ linking, children }) {
  const client = useQueryClient();
  const { dark, colors } = useUnistyles().theme;
  const theme = {
    ...DefaultTheme,
    dark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  useEffect(() => {
    SplashScreen.hide();
  }, []);

  // Screens stay mounted behind one another, so coming back to one would not refresh it.
  const refreshStale = () =>
    afterTap(() =>
      client.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false }),
    );

  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={documentTitle}
      onStateChange={refreshStale}
    >
      <StatusBar style="auto" />
      {children}
    </NavigationContainer>
  );
}
