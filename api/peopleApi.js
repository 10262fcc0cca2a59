import { http } from './http';

export const fetchPeople = (params) => http.get('/people', { params });
export const fetchColleague = (id, params) =>
  http.get(`/people/${encodeURIComponent(id)}`, { params });
export const fetchHeadCounts = (params) => http.get('/team/head-counts', { params });
export const putFavourite = (id) => http.put(`/favourites/${id}`);
export const deleteFavourite = (id) => http.delete(`/favourites/${id}`);
