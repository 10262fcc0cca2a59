import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { AppState } from 'react-native';
import { DeviceContext } from '../../context/DeviceContext';
import { SignInProvider, useSignIn } from '../../context/SignInContext';
import { secureStore } from '../../services/device/secureStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock',
  getItemAsync: jest.fn(async () => null),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const wrapper = ({ children }) => (
  <DeviceContext value={{ secureStore }}>
    <SignInProvider apiUrl="http://127.0.0.1">{children}</SignInProvider>
  </DeviceContext>
);

async function startAs(status) {
  const { result } = renderHook(useSignIn, { wrapper });
  await waitFor(() => expect(result.current?.status).toBe(status), { timeout: 30_000 });
  return result;
}

beforeEach(() => SecureStore.deleteItemAsync.mockClear());

test('the token is stored so that it can be read while the phone is locked', async () => {
  const signIn = await startAs('signedOut');
  await act(() => signIn.current.signIn({ token: 'secret', user: { id: 'ana' } }));
  expect(signIn.current.status).toBe('signedIn');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    'hereabouts.signIn',
    expect.stringContaining('secret'),
    {
      keychainAccessible: 'after first unlock',
    },
  );
});

test('a sign-in that outlived a reinstall is not used', async () => {
  await AsyncStorage.clear();
  SecureStore.getItemAsync.mockResolvedValueOnce(JSON.stringify({ token: 'old', userId: 'ana' }));
  expect((await startAs('signedOut')).current.token).toBeUndefined();
});

test('a sign-in that the phone failed to delete is not used', async () => {
  const stored = JSON.stringify({ token: 'old', userId: 'ana' });
  await secureStore.write('hereabouts.signIn', stored);
  await secureStore.remove('hereabouts.signIn');
  SecureStore.getItemAsync.mockResolvedValueOnce(stored);
  expect((await startAs('signedOut')).current.token).toBeUndefined();
});

test('a failed read of the secure store is not a sign-out, and is tried again on coming to the front', async () => {
  await secureStore.write('hereabouts.signIn', 'an earlier sign-in');
  SecureStore.getItemAsync
    .mockRejectedValueOnce(new Error('User interaction is not allowed'))
    .mockResolvedValueOnce(JSON.stringify({ token: 'secret', userId: 'ana' }));
  const signIn = await startAs('unreadable');
  await act(() => AppState.addEventListener.mock.lastCall[1]('active'));
  expect(signIn.current).toMatchObject({ status: 'signedIn', userId: 'ana' });
  expect(SecureStore.deleteItemAsync).not.toHaveBeenCalled();
});
