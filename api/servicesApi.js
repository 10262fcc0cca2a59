import { http } from './http';

export const fetchCatalogue = (params) => http.get('/services', { params });
export const fetchService = (id) => http.get(`/services/${encodeURIComponent(id)}`);
export const fetchOwnRequests = (params) => http.get('/service-requests', { params });
export const postRequest = (request) => http.post('/service-requests', request);
export const postRequestCancel = ({ id }) => http.post(`/service-requests/${id}/cancel`);
export const fetchResources = (params) => http.get('/resources', { params });
