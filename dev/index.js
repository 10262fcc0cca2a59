import '@expo/metro-runtime';
import '../styles/theme';
import { registerRootComponent } from 'expo';
import App from '../App';
import { Picker } from '../services/browser/Picker';
import { secureStore } from '../services/browser/secureStore';
import { apiUrl } from './panel/devApi';
import { Workbench } from './panel/Workbench';

const device = { secureStore, Picker };

registerRootComponent(() => (
  <Workbench>
    <App device={device} apiUrl={apiUrl} />
  </Workbench>
));
