import { APP_RETURN_ADDRESS } from '@hereabouts/domain/schemas/signOn';
import * as WebBrowser from 'expo-web-browser';
import { WebView } from 'react-native-webview';

// Anything else, such as a link to an authenticator app, is handed to the system.
const OPENED_HERE = ['https://*', 'http://*', APP_RETURN_ADDRESS];

function WebPage({ url, onVisit, onReturn, onFail }) {
  function mayLoad(request) {
    const isBack = request.url.startsWith(APP_RETURN_ADDRESS);
    if (isBack) onReturn(request.url);
    return !isBack;
  }
  return (
    <WebView
      source={{ uri: url }}
      // Or the next person to sign in on this phone would be let in as the last.
      incognito
      startInLoadingState
      originWhitelist={OPENED_HERE}
      onShouldStartLoadWithRequest={mayLoad}
      onNavigationStateChange={(page) => onVisit(page.url)}
      // Android loads an address anyway if it gets no answer in 250 ms, and then fails on ours.
      onError={({ nativeEvent }) => mayLoad({ url: nativeEvent.url ?? '' }) && onFail()}
    />
  );
}

export const signOn = {
  WebPage,
  returnAddress: () => APP_RETURN_ADDRESS,
  async openBrowser({ url }) {
    const result = await WebBrowser.openAuthSessionAsync(url, APP_RETURN_ADDRESS);
    return result.type === 'success' ? result.url : null;
  },
};
