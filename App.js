import { AppProviders } from './component/app/AppProviders';
import { StoredDataProvider } from './component/app/StoredDataProvider';
import { SheetHost } from './component/common/SheetHost';
import { AppNavigator } from './navigation/AppNavigator';
import { linking } from './navigation/screens';
import { ThemedNavigation } from './navigation/ThemedNavigation';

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
