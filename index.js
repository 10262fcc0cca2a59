import './styles/theme';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import * as SplashScreen from 'expo-splash-screen';
import App from './App';
import { createCrossingReporter } from './services/autoCheckIn';
import { display } from './services/device/display';
import { defineGeofences } from './services/device/geofences';
import { haptics } from './services/device/haptics';
import { notifier } from './services/device/notifier';
import { Picker } from './services/device/Picker';
import { pushChannel } from './services/device/pushChannel';
import { Scanner } from './services/device/Scanner';
import { secureStore } from './services/device/secureStore';
import { signOn } from './services/device/signOn';

const { apiUrl } = Constants.expoConfig.extra;
if (!apiUrl) throw new Error("Set API_URL to your server's address when you build the app.");

SplashScreen.preventAutoHideAsync();

const geofences = defineGeofences(createCrossingReporter({ secureStore, notifier, apiUrl }));

const device = {
  secureStore,
  Picker,
  Scanner,
  signOn,
  haptics,
  geofences,
  display,
  notifier,
  pushChannel,
};

registerRootComponent(() => <App device={device} apiUrl={apiUrl} />);
