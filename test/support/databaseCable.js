import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** A way to a test's database through a loopback port, which can be unplugged like a cable. */
export async function databaseCable(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: url.port || 5432, noDelay: true };
  const sockets = new Set();
  let pluggedIn = true;
  const proxy = createServer({ noDelay: true }, (socket) => {
    if (!pluggedIn) return void socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  await once(proxy.listen(0, '127.0.0.1').unref(), 'listening');
  url.host = `127.0.0.1:${proxy.address().port}`;
  return {
    url: url.href,
    unplug() {
      pluggedIn = false;
      for (const socket of sockets) socket.destroy();
    },
    plugIn() {
      pluggedIn = true;
    },
  };
}
