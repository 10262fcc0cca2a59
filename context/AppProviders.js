export { AppProviders } from '../component/app/AppProviders';
