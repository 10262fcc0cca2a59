// Stands in for socket.io-client. A test plays the server, through `receive` on the last socket.
export const sockets = [];

export function io(url, options) {
  let handlers = {};
  const socket = {
    url,
    options,
    connected: false,
    active: true,
    on: (event, handler) => void (handlers[event] = handler),
    off() {
      handlers = {};
      return socket;
    },
    emit: jest.fn(),
    emitWithAck: jest.fn(async () => 'socket:token'),
    connect: jest.fn(() => socket),
    disconnect: jest.fn(() => Object.assign(socket, { connected: false })),
    receive(event, payload) {
      if (event.endsWith('connect')) socket.connected = event === 'connect';
      handlers[event]?.(payload);
    },
  };
  sockets.push(socket);
  return socket;
}
