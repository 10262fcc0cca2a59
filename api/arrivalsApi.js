import { http } from './http';

// Android gives a background task about 15 seconds, and two tries must fit.
const TIMEOUT_MS = 6000;

/** Takes the address and the token itself, since it is called while the app is closed. */
export const sendCrossing = ({ apiUrl, token }, { siteId, entered }) =>
  http.request({
    method: entered ? 'PUT' : 'DELETE',
    baseURL: apiUrl,
    url: `/arrivals/${siteId}`,
    headers: { Authorization: `Bearer ${token}` },
    timeout: TIMEOUT_MS,
  });
