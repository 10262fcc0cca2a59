import { create } from 'axios';

// Browser tests share one export, and each names its own server before the page loads.
export const apiUrl = globalThis.HEREABOUTS_API_URL ?? process.env.EXPO_PUBLIC_API_URL;

/** Its own client, so that the panel keeps working whatever state the app is in. */
export const devApi = create({ baseURL: `${apiUrl}/dev` });
