import { http } from './http';

export const fetchUsualWeek = () => http.get('/usual-week');
export const putUsualWeek = (week) => http.put('/usual-week', week);
