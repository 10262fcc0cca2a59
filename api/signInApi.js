import { http } from './http';

export const startSignIn = (request) => http.post('/auth/start', request);
export const verifyCode = (request) => http.post('/auth/verify', request);
export const finishSignOn = (proof) => http.post('/auth/sso/finish', proof);
export const revokeToken = (token) =>
  http.post('/auth/sign-out', undefined, { headers: { Authorization: `Bearer ${token}` } });
