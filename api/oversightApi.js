import { http } from './http';

export const fetchAllBookings = (params) => http.get('/admin/bookings', { params });
export const postOversight = ({ id, action }) => http.post(`/admin/bookings/${id}/${action}`);
