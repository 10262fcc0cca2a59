import { createContext, useCallback, useContext, useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { setBearer, setServerAddress } from '../api/http';
import { revokeToken } from '../api/signInApi';
import { SIGN_IN_KEY, readSignIn } from '../services/storedSignIn';
import { useDevice } from './DeviceContext';

const SignInContext = createContext(null);

/** `status` is "loading", "unreadable", "signedOut" or "signedIn". */
export const useSignIn = () => useContext(SignInContext);

export function SignInProvider({ apiUrl, children }) {
  const { secureStore } = useDevice();
  const [state, setState] = useState({ status: 'loading' });

  const leave = useCallback(
    (prompt) => {
      setBearer(null);
      setState({ status: 'signedOut', prompt });
      return secureStore.remove(SIGN_IN_KEY);
    },
    [secureStore],
  );

  const enter = useCallback(
    (signIn) => {
      const onRejected = () =>
        leave({ email: signIn.email, message: 'Your sign-in has ended. Please sign in again.' });
      setBearer({ token: signIn.token, onRejected });
      setState({ status: 'signedIn', ...signIn });
    },
    [leave],
  );

  const restore = useCallback(
    () =>
      readSignIn(secureStore).then(
        (stored) => (stored ? enter(stored) : setState({ status: 'signedOut' })),
        // A store that cannot be read just now still holds the sign-in.
        () => setState({ status: 'unreadable' }),
      ),
    [secureStore, enter],
  );

  useEffect(() => {
    setServerAddress(apiUrl);
    restore();
  }, [apiUrl, restore]);

  // A geofence can start the app on a phone that has not been unlocked since it was switched on.
  useEffect(() => {
    if (state.status !== 'unreadable') return undefined;
    const watch = AppState.addEventListener('change', restore);
    return () => watch.remove();
  }, [state.status, restore]);

  const value = useMemo(
    () => ({
      ...state,
      restore,
      async signIn({ token, user }) {
        const signIn = { token, userId: user.id, email: user.email };
        await secureStore.write(SIGN_IN_KEY, JSON.stringify(signIn));
        enter(signIn);
      },
      /** `prompt`, as `{ email, message }`, is shown on the sign-in screen. */
      async signOut(prompt) {
        // Signing out must work offline too. The token is then gone from here, and lapses unused.
        await Promise.all([leave(prompt), revokeToken(state.token).catch(() => {})]);
      },
    }),
    [state, secureStore, restore, enter, leave],
  );

  return <SignInContext value={value}>{state.status !== 'loading' && children}</SignInContext>;
}
