import { http } from './http';

export const fetchFeed = () => http.get('/calendar-feed');
export const postFeed = () => http.post('/calendar-feed');
export const deleteFeed = () => http.delete('/calendar-feed');
export const feedAddress = ({ path }) => http.getUri({ url: path });
