import { http } from './http';

export const fetchWaitlist = () => http.get('/waitlist');
export const postWaitlist = (request) => http.post('/waitlist', request);
export const deleteWaitlistEntry = (id) => http.delete(`/waitlist/${id}`);
