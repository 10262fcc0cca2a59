import '@expo/metro-runtime';
import './styles/theme';
import { registerRootComponent } from 'expo';
import { AppProviders } from '../component/app/AppProviders';
import { Picker } from '../services/browser/Picker';
import { Scanner } from '../services/browser/Scanner';
import { secureStore } from '../services/browser/secureStore';
import { signOn } from '../services/browser/signOn';
import { ConsoleGate } from './navigation/ConsoleGate';

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? location.origin;

const device = { secureStore, Picker, Scanner, signOn };

registerRootComponent(() => (
  <AppProviders device={device} apiUrl={apiUrl}>
    <ConsoleGate />
  </AppProviders>
));
