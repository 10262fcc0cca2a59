import { http } from './http';

// These are called while the app is closed, so each takes the address and the token itself.
// Android gives a background task about 15 seconds, and three calls must fit.
const from = ({ apiUrl, token }) => ({
  baseURL: apiUrl,
  headers: { Authorization: `Bearer ${token}` },
  timeout: 4500,
});

export const sendCrossing = (caller, { siteId, entered }) =>
  http.request({ method: entered ? 'PUT' : 'DELETE', url: `/arrivals/${siteId}`, ...from(caller) });

export const fetchTodayAs = (caller) => http.get('/today', from(caller));
