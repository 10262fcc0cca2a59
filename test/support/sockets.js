import { io } from 'socket.io-client';

/** The next `event` on a socket whose payload passes `test`. */
export const next = (socket, event, test = () => true) =>
  new Promise((resolve, reject) => {
    socket.on(event, (payload) => test(payload) && resolve(payload));
    setTimeout(reject, 30_000, new Error(`No "${event}" came.`)).unref();
  });

export const nextStale = (socket, topic) => next(socket, 'stale', (event) => event.topic === topic);

/** A person's socket, for the length of the test `t`. `heard` lists the topics that went stale. */
export async function connect(t, url, { token }, topics = []) {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
  });
  t.after(() => socket.disconnect());
  socket.heard = [];
  socket.on('stale', ({ topic }) => socket.heard.push(topic));
  await new Promise((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));
  await socket.emitWithAck('watch', topics);
  return socket;
}
