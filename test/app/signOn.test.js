import { NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { finishSignOn, startSignIn } from '../../api/signInApi';
import { DeviceContext } from '../../context/DeviceContext';
import { SignInProvider } from '../../context/SignInContext';
import { SignedOutStack } from '../../navigation/SignedOutStack';
import { signOn } from '../../services/device/signOn';

jest.mock('../../api/signInApi');
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const PAGE = 'https://login.acme.example/authorize';
const RETURN = 'hereabouts://signed-on#signOn=one-use';
const PATIENTLY = { timeout: 30_000 };
const secureStore = { read: async () => null, write: jest.fn() };

const pressContinue = () => fireEvent.press(screen.getByLabelText('Continue'));
const findWebView = () => waitFor(() => screen.UNSAFE_getByType('WebView').props, PATIENTLY);

async function begin(opensIn) {
  jest.clearAllMocks();
  startSignIn.mockResolvedValue({ method: 'sso', url: PAGE, verifier: 'kept here', opensIn });
  finishSignOn.mockResolvedValue({ token: 'secret', user: { id: 'ana' } });
  render(
    <DeviceContext value={{ secureStore, signOn }}>
      <SignInProvider apiUrl="http://127.0.0.1">
        <QueryClientProvider
          client={new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } })}
        >
          <NavigationContainer>
            <SignedOutStack />
          </NavigationContainer>
        </QueryClientProvider>
      </SignInProvider>
    </DeviceContext>,
  );
  fireEvent.changeText(
    await screen.findByLabelText('Work e-mail', {}, PATIENTLY),
    'ana@acme.example',
  );
  pressContinue();
}

async function expectSignedIn() {
  await waitFor(() => expect(secureStore.write).toHaveBeenCalled(), PATIENTLY);
  expect(finishSignOn.mock.calls.map(([proof]) => proof)).toEqual([
    { code: 'one-use', verifier: 'kept here' },
  ]);
}

test('the web view shows its host, keeps no cookies, and finishes once on the way back', async () => {
  await begin('web_view');
  const page = await findWebView();
  expect(page).toMatchObject({ source: { uri: PAGE }, incognito: true });
  expect(screen.getByText('login.acme.example')).toBeTruthy();
  expect(page.onShouldStartLoadWithRequest({ url: `${PAGE}/password` })).toBe(true);
  act(() => {
    expect(page.onShouldStartLoadWithRequest({ url: RETURN })).toBe(false);
    page.onError({ nativeEvent: { url: RETURN } });
  });
  await expectSignedIn();
});

test('a page that does not load offers to start again', async () => {
  await begin('web_view');
  const page = await findWebView();
  act(() => page.onError({ nativeEvent: { url: PAGE } }));
  expect(screen.getByLabelText('Start again')).toBeTruthy();
});

test('the system browser can be closed and tried again', async () => {
  openAuthSessionAsync
    .mockResolvedValueOnce({ type: 'cancel' })
    .mockResolvedValueOnce({ type: 'success', url: RETURN });
  await begin('browser');
  await waitFor(() => {
    expect(openAuthSessionAsync).toHaveBeenCalledWith(PAGE, 'hereabouts://signed-on');
    expect(screen.getByLabelText('Continue')).toBeEnabled();
  }, PATIENTLY);
  expect(finishSignOn).not.toHaveBeenCalled();
  pressContinue();
  await expectSignedIn();
});
