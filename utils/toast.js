import Toast from 'react-native-toast-message';
import { announce } from './announce';

function show(type, message, visibilityTime) {
  Toast.show({ type, text1: message, visibilityTime });
  announce(message);
}

export const showDone = (message) => show('success', message, 2500);

export const showFailure = (error) => show('error', error.message, 5000);
