import { AS_UPLOAD, http } from '../../api/http';

// These calls may have thousands of bookings to cancel.
const PATIENT = { timeout: 120_000 };

export const fetchSites = () => http.get('/admin/sites');
export const postSite = (fields) => http.post('/admin/sites', fields);
export const patchSite = ({ id, ...body }) => http.patch(`/admin/sites/${id}`, body, PATIENT);
export const deleteSite = ({ id, ...data }) =>
  http.delete(`/admin/sites/${id}`, { data, ...PATIENT });

export const postClosure = ({ siteId, ...body }) =>
  http.post(`/admin/sites/${siteId}/closures`, body, PATIENT);
export const deleteClosure = ({ siteId, startDate }) =>
  http.delete(`/admin/sites/${siteId}/closures/${startDate}`);

export const fetchGateKeys = (siteId) => http.get('/admin/gate-keys', { params: { siteId } });
export const postGateKey = (fields) => http.post('/admin/gate-keys', fields);
export const deleteGateKey = (id) => http.delete(`/admin/gate-keys/${id}`);

const floorPath = (id) => `/admin/floors/${encodeURIComponent(id)}`;

export const fetchFloor = (id) => http.get(floorPath(id));
export const postFloor = (fields) => http.post('/admin/floors', fields);
export const patchFloor = (id, fields) => http.patch(floorPath(id), fields);
export const deleteFloor = ({ id, ...data }) => http.delete(floorPath(id), { data, ...PATIENT });
export const putPlan = (id, bytes) => http.put(`${floorPath(id)}/plan`, bytes, AS_UPLOAD);
export const deletePlan = (id) => http.delete(`${floorPath(id)}/plan`);

export const postSpace = (id, fields) => http.post(`${floorPath(id)}/spaces`, fields);
export const postDeskGrid = (id, grid) => http.post(`${floorPath(id)}/desk-grids`, grid);
export const patchSpaces = (id, body) => http.patch(`${floorPath(id)}/spaces`, body, PATIENT);
export const deleteSpaces = (id, data) =>
  http.delete(`${floorPath(id)}/spaces`, { data, ...PATIENT });
