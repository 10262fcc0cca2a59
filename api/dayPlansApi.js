import { http } from './http';

export const fetchToday = () => http.get('/today');
export const fetchDayPlans = (params) => http.get('/day-plans', { params });
export const putDayPlan = (edit) => http.put('/day-plans', edit);
export const fetchPlacesLeft = (date) => http.get('/places-left', { params: { date } });
