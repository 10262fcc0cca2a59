import { Refusal } from '@hereabouts/domain/refusal';
import { RateLimiterMemory } from 'rate-limiter-flexible';

export function limitByAddress(callsPerHour) {
  const limiter = new RateLimiterMemory({ points: callsPerHour, duration: 3600 });
  return async (request, response, next) => {
    await limiter.consume(request.ip).catch(({ msBeforeNext }) => {
      response.set('Retry-After', String(Math.ceil(msBeforeNext / 1000)));
      throw new Refusal('too_often', 'Too many attempts from this network. Try again later.', {
        status: 429,
      });
    });
    next();
  };
}
