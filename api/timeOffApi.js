import { http } from './http';

export const fetchTimeOff = (params) => http.get('/time-off', { params });
export const postTimeOff = (request) => http.post('/time-off', request);
export const postTimeOffCancel = ({ id }) => http.post(`/time-off/${id}/cancel`);
export const fetchApprovals = (params) => http.get('/approvals', { params });
export const postApproval = ({ id }) => http.post(`/time-off/${id}/approve`);
export const postRejection = ({ id, reason }) => http.post(`/time-off/${id}/reject`, { reason });
