export const SIGN_IN_KEY = 'hereabouts.signIn';

/** `{ token, userId, email }`, or null. Rejects if the store cannot be read just now. */
export const readSignIn = async (secureStore) => JSON.parse(await secureStore.read(SIGN_IN_KEY));
