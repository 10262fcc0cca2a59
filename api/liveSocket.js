import { MAX_WATCHED } from '@hereabouts/domain/liveTopics';
import { createNanoEvents } from 'nanoevents';
import { AppState } from 'react-native';
import { io } from 'socket.io-client';
import { onConnectionChange, setServerReached } from './connection';
import { http } from './http';

const RETRY_MS = 15_000;

const events = createNanoEvents();
const watches = new Set();
let socket = null;
let sending;

/** A listener outlives any one socket. `catchUp` means that events may have been missed. */
export const onLive = (event, listener) => events.on(event, listener);

function sendWatched() {
  if (!socket?.connected) return;
  const topics = AppState.currentState === 'background' ? [] : [...new Set([...watches].flat())];
  socket.emit('watch', topics.slice(-MAX_WATCHED));
}

// A move between screens drops and adds several watches, and the server hears of them once.
function sendWatchedSoon() {
  clearTimeout(sending);
  sending = setTimeout(sendWatched);
}

/** Asks for `stale` events about `topics`, until the function that it gives is called. */
export function watchTopics(topics) {
  watches.add(topics);
  sendWatchedSoon();
  return () => {
    watches.delete(topics);
    sendWatchedSoon();
  };
}

/** The server's answer to `event`, once there is a connection to ask on. */
export async function askLive(event) {
  if (!socket?.connected) {
    await new Promise((resolve) => {
      const stop = onLive('connect', () => resolve(stop()));
    });
  }
  return socket.emitWithAck(event);
}

/** Keeps a socket open for a sign-in. `onRefused` is called when the server turns it away. */
export function openLiveSocket(token, onRefused) {
  const opened = io(http.defaults.baseURL, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelayMax: RETRY_MS,
  });
  socket = opened;
  // The first connection comes with the first fetches, and has nothing to catch up on.
  let interrupted = false;
  let wasAway = AppState.currentState === 'background';
  let retry;

  function onLost() {
    interrupted = true;
    // socket.io reconnects by itself, unless it was the server that said no.
    if (opened.active) return;
    onRefused();
    clearTimeout(retry);
    retry = setTimeout(() => opened.connect(), RETRY_MS * (0.5 + Math.random()));
  }
  opened.on('connect', () => {
    setServerReached(true);
    sendWatched();
    events.emit('connect');
  });
  opened.on('connect_error', onLost);
  opened.on('disconnect', onLost);
  opened.on('catchUp', (payload) => {
    if (interrupted) events.emit('catchUp', payload);
    interrupted = true;
  });
  for (const event of ['stale', 'notice'])
    opened.on(event, (payload) => events.emit(event, payload));

  const appState = AppState.addEventListener('change', (state) => {
    sendWatched();
    if (wasAway && opened.connected) events.emit('catchUp', { spreadMs: 0 });
    wasAway = state === 'background';
  });
  // Back from a tunnel, there is no reason to sit out the rest of the wait between tries.
  const stopFollowingNetwork = onConnectionChange((online) => {
    if (online && !opened.connected) opened.disconnect().connect();
  });

  return () => {
    clearTimeout(retry);
    appState.remove();
    stopFollowingNetwork();
    opened.off().disconnect();
  };
}
