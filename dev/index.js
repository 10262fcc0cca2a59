import '@expo/metro-runtime';
import '../styles/theme';
import { registerRootComponent } from 'expo';
import App from '../App';
import { Picker } from '../services/browser/Picker';
import { secureStore } from '../services/browser/secureStore';
import { signOn } from '../services/browser/signOn';
import { apiUrl } from './panel/devApi';
import { Workbench } from './panel/Workbench';
import { Scanner } from './standIns/Scanner';

const device = { secureStore, Picker, Scanner, signOn };

registerRootComponent(() => (
  <Workbench>
    <App device={device} apiUrl={apiUrl} />
  </Workbench>
));
