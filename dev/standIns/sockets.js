import { onPhoneChange, phoneState } from './phoneState';

// Cuts the live socket while the pretend phone is offline, and leaves Metro's sockets alone.
// socket.io takes the browser's WebSocket as it loads, so this is imported before the app.
globalThis.WebSocket = class extends WebSocket {
  constructor(...args) {
    super(...args);
    if (!this.url.includes('/socket.io/')) return;
    const closeIfOffline = () => phoneState().offline && this.close();
    this.addEventListener('close', onPhoneChange(closeIfOffline));
    closeIfOffline();
  }
};
