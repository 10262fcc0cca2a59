import { createNanoEvents } from 'nanoevents';

const channel = createNanoEvents();

/** The local PushChannel: a fixed token, and messages only when `emitTestMessage` is called. */
export const pushChannel = {
  register: async () => 'local-push-token',
  onMessage: (handler) => channel.on('message', handler),
};

/** Gives false when nobody is signed in to get it. */
export function emitTestMessage() {
  channel.emit('message', {
    kind: 'test',
    title: 'A test message',
    body: 'Tap it to open your bookings.',
    link: '/bookings',
  });
  return channel.events.message?.length > 0;
}
