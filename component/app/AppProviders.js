import { useFonts } from 'expo-font';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AccountProvider } from '../../context/AccountContext';
import { DeviceContext } from '../../context/DeviceContext';
import { SignInProvider } from '../../context/SignInContext';
import { useConnectionWatch } from '../../hooks/useConnectionWatch';
import { network } from '../../services/network';
import { FONTS } from '../../styles/fonts';
import { Toasts } from '../common/Toasts';
import { AccountDataProvider } from './AccountDataProvider';
import { ConfirmProvider } from './ConfirmProvider';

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
