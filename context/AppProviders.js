import { useFonts } from 'expo-font';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Toasts } from '../component/common/Toasts';
import { FONTS } from '../styles/fonts';
import { AccountDataProvider } from './AccountDataProvider';
import { ConfirmProvider } from './ConfirmContext';
import { DeviceContext } from './DeviceContext';
import { SignInProvider } from './SignInContext';

export function AppProviders({ device, apiUrl, children }) {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  if (!fontsLoaded && !fontError) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <DeviceContext value={device}>
          <SignInProvider apiUrl={apiUrl}>
            <AccountDataProvider>
              <ConfirmProvider>{children}</ConfirmProvider>
            </AccountDataProvider>
          </SignInProvider>
        </DeviceContext>
        <Toasts />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
