import { http } from '../../api/http';

export const fetchActivity = (params) => http.get('/admin/activity', { params });
