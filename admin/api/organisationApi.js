import { http } from '../../api/http';

// These count months of a large company's rows.
const COUNTING = { timeout: 60_000 };

export const fetchChecklist = () => http.get('/admin/checklist');
export const fetchOverview = (params) => http.get('/admin/overview', { params, ...COUNTING });
export const fetchSettings = () => http.get('/admin/settings');
export const patchSettings = (fields) => http.patch('/admin/settings', fields, COUNTING);

export const fetchSignOn = () => http.get('/admin/sign-on');
export const putSignOn = (fields) => http.put('/admin/sign-on', fields);
export const patchSignOn = (enabled) => http.patch('/admin/sign-on', { enabled });
export const deleteSignOn = () => http.delete('/admin/sign-on');
export const postTrial = (returnTo) => http.post('/admin/sign-on/trial', { returnTo });
export const postTrialFinish = (proof) => http.post('/admin/sign-on/trial/finish', proof);
