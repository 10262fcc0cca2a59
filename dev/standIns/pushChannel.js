const handlers = new Set();

/** The local PushChannel: a fixed token, and messages only when `emitTestMessage` is called. */
export const pushChannel = {
  register: async () => 'local-push-token',
  onMessage(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
};

/** Gives false when nobody is signed in to get it. */
export function emitTestMessage() {
  for (const handler of handlers) {
    handler({
      kind: 'test',
      title: 'A test message',
      body: 'Tap it to open your bookings.',
      link: '/bookings',
    });
  }
  return handlers.size > 0;
}
