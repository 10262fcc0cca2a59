import { AS_UPLOAD, http } from './http';

export const fetchLaunch = () => http.get('/launch');
export const fetchAccount = () => http.get('/me');
export const putPreferences = (fields) => http.put('/preferences', fields);
export const putPhoto = (bytes) => http.put('/me/photo', bytes, AS_UPLOAD);
export const deletePhoto = () => http.delete('/me/photo');
export const patchProfile = (fields) => http.patch('/me', fields);
