import { http } from './http';

export const fetchPass = () => http.get('/pass');
export const postLabelScan = ({ qrCode }) => http.post('/check-ins', { qrCode });
