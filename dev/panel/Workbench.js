import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { ScrollView, View, useWindowDimensions } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Stack } from '../../component/common/Layout';
import { CaughtMail, CaughtTexts } from './CaughtMail';
import { ConsoleLink } from './ConsoleLink';
import { PhoneControls } from './PhoneControls';
import { ServerFaults } from './ServerFaults';
import { TestLogins } from './TestLogins';
import { TestMessage } from './TestMessage';

const WIDE_FROM = 860;
// The panel keeps working while the app is offline.
const always = { networkMode: 'always' };
const panelQueries = new QueryClient({ defaultOptions: { queries: always, mutations: always } });

/** On a wide window, shows the app at phone width beside the dev panel. */
export function Workbench({ children }) {
  const wide = useWindowDimensions().width >= WIDE_FROM;
  return (
    <View style={styles.bench(wide)}>
      <View style={wide ? styles.phone : styles.whole}>{children}</View>
      {wide && (
        <View role="complementary" aria-label="Dev panel" style={styles.panel}>
          <QueryClientProvider client={panelQueries}>
            <ScrollView>
              <Stack>
                <CaughtMail />
                <CaughtTexts />
                <TestLogins />
                <ConsoleLink />
                <PhoneControls />
                <TestMessage />
                <ServerFaults />
              </Stack>
            </ScrollView>
          </QueryClientProvider>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bench: (wide) => ({
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 32,
    padding: wide ? 20 : 0,
    backgroundColor: theme.colors.neutralSoft,
  }),
  whole: { flex: 1, overflow: 'hidden' },
  phone: {
    width: 392,
    maxHeight: 846,
    overflow: 'hidden',
    borderRadius: 32,
    borderWidth: 1,
    borderColor: theme.colors.borderStrong,
  },
  panel: { width: 360 },
}));
