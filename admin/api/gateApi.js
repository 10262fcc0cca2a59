import { http } from '../../api/http';

export const fetchGate = () => http.get('/gate');
export const tryGateKey = (key) =>
  http.get('/gate', { headers: { Authorization: `Bearer ${key}` } });
export const fetchRollPage = (siteId, params) =>
  http.get(`/gate/sites/${siteId}/people`, { params });
export const fetchRoll = (siteId) => http.get(`/gate/sites/${siteId}/roll`);
export const postPass = (siteId, token) => http.post('/gate/verify', { siteId, token });
export const postAdmission = (siteId, userId) =>
  http.post(`/gate/sites/${siteId}/admissions`, { userId });
