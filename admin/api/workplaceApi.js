import { http } from '../../api/http';

const saverAt = (path) => (id, fields) =>
  id ? http.put(`${path}/${id}`, fields) : http.post(path, fields);

export const fetchServiceTable = (params) => http.get('/admin/services', { params });
export const saveService = saverAt('/admin/services');
export const deleteService = ({ id }) => http.delete(`/admin/services/${id}`);

export const fetchQueue = (params) => http.get('/admin/service-requests', { params });
export const postRequestClosing = (id, closing) =>
  http.post(`/admin/service-requests/${id}/close`, closing);

export const saveResource = saverAt('/admin/resources');
export const deleteResource = ({ id }) => http.delete(`/admin/resources/${id}`);
