import { LAYOUT_TOPIC, isPersonTopic, personTopic } from '@hereabouts/domain/liveTopics';
import { Refusal } from '@hereabouts/domain/refusal';
import { watchedTopics } from '@hereabouts/domain/schemas/notices';
import { MINUTE } from '@hereabouts/domain/time';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { Server } from 'socket.io';
import { listenToRelay } from '../db/relay.js';
import { createPromptJobs } from '../promptJobs.js';
import { hashSecret } from '../services/secrets.js';
import { identify, stillAdmitted } from '../services/signIn/tokens.js';
import { MS_PER_REFETCH, paceRooms } from './pacing.js';
import { deviceRoom, topicOf, topicRoom } from './rooms.js';

const SOCKETS_PER_PERSON = 20;
const MESSAGE_BYTES = 4096;
const MESSAGE_RATE = { points: 200, duration: 10 };

function serveSocket(socket, limiter) {
  const { userId, orgId, tokenHash } = socket.data;
  const pushToken = `socket:${hashSecret(tokenHash)}`;
  let watched = [];
  const answer = (event, handle) =>
    socket.on(event, (...values) => {
      const reply = handle(values[0]);
      if (typeof values.at(-1) === 'function') values.at(-1)(reply);
    });

  socket.join([
    personTopic(userId),
    topicRoom(orgId, LAYOUT_TOPIC),
    deviceRoom({ userId, pushToken }),
  ]);
  socket.onAny(() => limiter.consume(socket.id).catch(() => socket.disconnect(true)));
  answer('register', () => pushToken);
  answer('watch', (topics) => {
    const { data } = watchedTopics.safeParse(topics);
    if (!data) return { error: 'invalid' };
    for (const room of watched) socket.leave(room);
    watched = data.map((topic) => topicRoom(orgId, topic));
    socket.join(watched);
    return { watching: watched.length };
  });
}

/** Serves live updates on `http`. Each process tells its own sockets what the relay brings. */
export async function serveSockets(deps, http) {
  const io = new Server(http, {
    // Needs no sticky routing. The token is the only credential, so a page's origin gains nothing.
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MESSAGE_BYTES,
    connectTimeout: 10_000,
  });
  // Otherwise each socket keeps the request that opened it.
  io.engine.on('connection', (connection) => (connection.request = null));
  const { sockets, adapter } = io.of('/');
  const limiter = new RateLimiterMemory(MESSAGE_RATE);
  const watchersOf = (room) => adapter.rooms.get(room)?.size ?? 0;
  const tell = (room, spreadMs) => io.to(room).emit('stale', { topic: topicOf(room), spreadMs });
  const tellPaced = paceRooms({ watchersOf, tell });
  const catchUp = (audience) =>
    audience.emit('catchUp', { spreadMs: sockets.size * MS_PER_REFETCH });

  async function admit(socket) {
    const { id, orgId, tokenHash } = await identify(deps, String(socket.handshake.auth.token));
    if (watchersOf(personTopic(id)) >= SOCKETS_PER_PERSON) {
      throw new Refusal('too_many_sockets', 'The app is open in too many places.');
    }
    socket.data = { userId: id, orgId, tokenHash };
  }
  io.use((socket, next) =>
    admit(socket).then(next, (error) =>
      next(new Error(error instanceof Refusal ? error.code : 'unavailable')),
    ),
  );
  io.on('connection', (socket) => {
    serveSocket(socket, limiter);
    catchUp(socket);
  });

  async function dismissUnadmitted() {
    const connected = [...sockets.values()];
    const admitted = await stillAdmitted(
      deps,
      connected.map(({ data }) => data.tokenHash),
    );
    for (const socket of connected) {
      if (!admitted.has(socket.data.tokenHash)) socket.disconnect(true);
    }
  }
  const checks = createPromptJobs(deps, [{ name: 'check-sockets', run: dismissUnadmitted }]);
  const recheck = () => sockets.size > 0 && checks.runSoon('check-sockets');

  const handlers = {
    stale: ({ room }) => (isPersonTopic(room) ? tell(room, 0) : tellPaced(room)),
    push: ({ room, notice }) => io.to(room).emit('notice', notice),
    recheck,
  };
  const listener = await listenToRelay(deps, {
    onMessage: (message) => handlers[message.type]?.(message),
    onGap() {
      recheck();
      catchUp(io);
    },
  });
  // A sign-in also lapses with time alone, which no change announces.
  const timer = setInterval(recheck, MINUTE);

  return {
    async stop() {
      clearInterval(timer);
      // Closed beneath socket.io, so that each app reconnects, to whichever process is left.
      io.engine.use((_request, _response, next) => next(new Error('stopping')));
      io.engine.close();
      await Promise.all([listener.stop(), checks.stop()]);
    },
  };
}
