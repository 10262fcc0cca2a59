import { useMemo } from 'react';
import { signedRequest } from '../api/http';

/**
 * The expo-image `source` for a path on our server, or null without one. It is memoised because in
 * a browser expo-image fetches again for each new object.
 */
export const useServerImage = (path) => useMemo(() => signedRequest(path), [path]);
