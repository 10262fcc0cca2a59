import { Refusal } from '@hereabouts/domain/refusal';
import { loggable, refusalForQuery } from '../db/errors.js';

const RETRY_AFTER_S = 5;

function asRefusal(error) {
  if (error instanceof Refusal) return error;
  // Express raises these itself, for example for a path that cannot be decoded.
  if (error.status >= 400 && error.status < 500) {
    return new Refusal('invalid', "We couldn't read that request.", { status: 400, fields: {} });
  }
  return (
    refusalForQuery(error) ??
    new Refusal('server_error', 'Something went wrong on our side. Try again.', { status: 500 })
  );
}

export const answerErrors = (logger) => (error, _request, response, _next) => {
  const { status, code, message, details } = asRefusal(error);
  if (status >= 500) logger.error({ error: loggable(error) }, 'request failed');
  if (status === 503) response.set('Retry-After', String(RETRY_AFTER_S));
  response.status(status).json({ error: { code, message, ...details } });
};
