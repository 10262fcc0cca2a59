import { useFonts } from 'expo-font';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Toasts } from '../component/common/Toasts';
import { useConnectionWatch } from '../hooks/useConnectionWatch';
import { network } from '../services/network';
import { FONTS } from '../styles/fonts';
import { AccountProvider } from './AccountContext';
import { AccountDataProvider } from './AccountDataProvider';
import { ConfirmProvider } from './ConfirmContext';
import { DeviceContext } from './DeviceContext';
import { SignInProvider } from './SignInContext';

/** `DataProvider` decides where an account's data is kept. By default nothing is stored. */
export function AppProviders({ device, apiUrl, DataProvider = AccountDataProvider, children }) {
  useConnectionWatch(device.network ?? network);
  const [fontsLoaded, fontError] = useFonts(FONTS);
  if (!fontsLoaded && !fontError) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <DeviceContext value={device}>
          <SignInProvider apiUrl={apiUrl}>
            <DataProvider>
              <AccountProvider>
                <ConfirmProvider>{children}</ConfirmProvider>
              </AccountProvider>
            </DataProvider>
          </SignInProvider>
        </DeviceContext>
        <Toasts />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
