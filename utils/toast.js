import Toast from 'react-native-toast-message';
import { announce } from './announce';

const READING_MS_PER_LETTER = 55;

function show(type, message, noticingMs) {
  const visibilityTime = noticingMs + message.length * READING_MS_PER_LETTER;
  Toast.show({ type, text1: message, visibilityTime });
  announce(message);
}

export const showDone = (message) => show('success', message, 2000);
export const showFailure = (error) => show('error', error.message, 3000);
