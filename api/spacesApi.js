import { http } from './http';

// Repeats a key for each item of a list, as the server reads it.
const paramsSerializer = { indexes: null };

export const fetchSpaces = (params) => http.get('/spaces', { params, paramsSerializer });
export const fetchSpace = (id, params) => http.get(`/spaces/${encodeURIComponent(id)}`, { params });
