import { http } from './http';

export const fetchNotices = (params) => http.get('/notices', { params });
export const postNoticeRead = (id) => http.post(`/notices/${encodeURIComponent(id)}/read`);
export const postAllRead = () => http.post('/notices/read');
export const postDeviceToken = (device) => http.post('/device-tokens', device);
export const fetchReminders = () => http.get('/reminders');
export const putScheduledReminders = (keys) => http.put('/reminders/scheduled', { keys });
