import { http } from './http';

export const fetchAccount = () => http.get('/me');
export const patchProfile = (fields) => http.patch('/me', fields);
