import '@expo/metro-runtime';
import '../styles/theme';
import './standIns/sockets';
import { registerRootComponent } from 'expo';
import { http } from '../api/http';
import App from '../App';
import { createCrossingReporter } from '../services/autoCheckIn';
import { Picker } from '../services/browser/Picker';
import { secureStore } from '../services/browser/secureStore';
import { signOn } from '../services/browser/signOn';
import { apiUrl } from './panel/devApi';
import { Workbench } from './panel/Workbench';
import { standInGeofences } from './standIns/geofences';
import { switchableNetwork } from './standIns/network';
import { pushChannel } from './standIns/pushChannel';
import { Scanner } from './standIns/Scanner';

const device = {
  secureStore,
  Picker,
  Scanner,
  signOn,
  pushChannel,
  network: switchableNetwork(http),
  geofences: standInGeofences(createCrossingReporter({ secureStore, apiUrl })),
};

registerRootComponent(() => (
  <Workbench>
    <App device={device} apiUrl={apiUrl} />
  </Workbench>
));
