import { http } from '../../api/http';
import { fetchFile } from './filesApi';

export const fetchPeople = (params) => http.get('/admin/people', { params });
export const fetchPerson = (id) => http.get(`/admin/people/${encodeURIComponent(id)}`);
export const postPerson = (fields) => http.post('/admin/people', fields);
export const patchPerson = (id, fields) => http.patch(`/admin/people/${id}`, fields);
export const postDeactivation = ({ id, ...body }) =>
  http.post(`/admin/people/${id}/deactivate`, body);
export const postReactivation = (id) => http.post(`/admin/people/${id}/reactivate`);
export const deleteSignOnLink = (id) => http.delete(`/admin/people/${id}/sign-on`);
export const fetchPersonalData = (id) => fetchFile(`/admin/people/${id}/data`);
export const postDataMail = (id) => http.post(`/admin/people/${id}/data/mail`);
export const deletePerson = (id) => http.delete(`/admin/people/${id}`);

export const fetchTeams = (params) => http.get('/admin/teams', { params });
export const fetchTeam = (id) => http.get(`/admin/teams/${encodeURIComponent(id)}`);
export const postTeam = (fields) => http.post('/admin/teams', fields);
export const patchTeam = (id, fields) => http.patch(`/admin/teams/${id}`, fields);
export const deleteTeam = ({ id }) => http.delete(`/admin/teams/${id}`);
