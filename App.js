import { SheetHost } from './component/common/SheetHost';
import { AppProviders } from './context/AppProviders';
import { StoredDataProvider } from './context/StoredDataProvider';
import { AppNavigator } from './navigation/AppNavigator';
import { ThemedNavigation } from './navigation/ThemedNavigation';
import { linking } from './navigation/screens';

/** `device` holds the services that differ between a phone and a browser: see DeviceContext. */
export default function App({ device, apiUrl }) {
  return (
    <AppProviders device={device} apiUrl={apiUrl} DataProvider={StoredDataProvider}>
      <ThemedNavigation linking={linking}>
        <SheetHost>
          <AppNavigator />
        </SheetHost>
      </ThemedNavigation>
    </AppProviders>
  );
}
