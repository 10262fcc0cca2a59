import { create } from 'axios';
import { setServerReached } from './connection';
import { syncClock } from './serverClock';

const NO_REPLY = {
  timeout: 'That took too long. Try again.',
  unreachable: "We can't reach the server. Check your connection and try again.",
};

/** Has the server's `code`, a `message` fit to show, and `status` if there was a reply. */
class ApiError extends Error {
  constructor({ message, ...rest }) {
    super(message);
    Object.assign(this, rest);
  }
}

export const http = create({ timeout: 10_000, transitional: { clarifyTimeoutError: true } });

/** The options of a call whose body is a file's bytes. */
export const AS_UPLOAD = {
  // Android refuses a body without a type.
  headers: { 'Content-Type': 'application/octet-stream' },
  timeout: 120_000,
};

export function setServerAddress(address) {
  http.defaults.baseURL = address;
}

const PROBE_PATH = '/health';

/** Finds out whether the server can be reached. The answer shows in api/connection. */
export const probeServer = () => http.get(PROBE_PATH, { timeout: 4000 }).catch(() => {});

let bearer = null;

/** `next` is `{ token, onRejected }`, or null when signed out. */
export function setBearer(next) {
  bearer = next;
}

const authorization = () => bearer && `Bearer ${bearer.token}`;

/** How something other than axios asks for `path`. The bearer goes to our server and no other. */
export const signedRequest = (path) =>
  /^\/\w/.test(path)
    ? { uri: http.getUri({ url: path }), headers: { Authorization: authorization() } }
    : null;

http.interceptors.request.use((request) => {
  if (bearer) request.headers.Authorization ??= authorization();
  return request;
});

http.interceptors.response.use(
  ({ headers, data }) => {
    syncClock(headers['server-time']);
    setServerReached(true);
    return data;
  },
  ({ response, config, code }) => {
    const cause = code === 'ETIMEDOUT' ? 'timeout' : 'unreachable';
    // A proxy's error page is not an answer from our server.
    const answered = Boolean(response?.data?.error?.code);
    const refusal = answered ? response.data.error : { code: cause, message: NO_REPLY[cause] };
    // One slow call is not being offline, but a dead network looks just the same.
    if (cause === 'timeout' && config.url !== PROBE_PATH) probeServer();
    else setServerReached(answered);
    // A late reply to an earlier sign-in must not end the current one.
    if (refusal.code === 'signed_out' && config.headers.Authorization === authorization())
      bearer.onRejected();
    throw new ApiError({ ...refusal, status: response?.status });
  },
);
