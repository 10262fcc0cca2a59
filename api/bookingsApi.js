import { http } from './http';

const one = (id) => `/bookings/${encodeURIComponent(id)}`;

export const fetchOwnBookings = (params) => http.get('/bookings', { params });
export const fetchOneBooking = (id) => http.get(one(id));
export const postBooking = (request) => http.post('/bookings', request);
export const patchBooking = ({ id, ...fields }) => http.patch(one(id), fields);
export const postCheckIn = ({ id, qrCode }) => http.post(`${one(id)}/check-in`, { qrCode });
export const postCancel = ({ id }) => http.post(`${one(id)}/cancel`);
export const postLeave = ({ id }) => http.post(`${one(id)}/leave`);
export const postDecline = ({ id }) => http.post(`${one(id)}/decline`);
export const postRunningLate = ({ id, startAt }) =>
  http.post(`${one(id)}/running-late`, { startAt });
export const postDeskTaken = ({ id, spaceId }) => http.post(`${one(id)}/desk-taken`, { spaceId });
export const fetchOtherDays = (id) => http.get(`${one(id)}/other-days`);
export const postBookings = (bookings) => http.post('/bookings/batch', { bookings });
export const fetchTeamDays = (siteId) => http.get('/team-days', { params: { siteId } });
export const postDeskClaim = (request) => http.post('/desk-claims', request);
