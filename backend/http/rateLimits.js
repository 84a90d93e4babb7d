import rateLimit from '@fastify/rate-limit';
import { LIMITS } from '../../rules/limits.js';
import { MINUTE, secondsUntil } from '../../rules/time.js';
import { Refusal } from '../refusal.js';
import { networksOf } from '../services/networks.js';

const addressOf = (request) => networksOf(request.ip).address;

/** Route options for a tighter cap on one address's calls, before any hashing or mail. */
export const signInLimit = {
  config: { rateLimit: { max: LIMITS.signInCallsPerMinute, keyGenerator: addressOf } },
};

/** Signed-in calls count against the family, since a whole school can share one address. */
export const limitRates = (app) =>
  app.register(rateLimit, {
    max: LIMITS.callsPerMinute,
    timeWindow: MINUTE,
    keyGenerator: (request) => request.caller?.familyId ?? addressOf(request),
    errorResponseBuilder: (_request, { ttl }) =>
      new Refusal('tooManyRequests', { retryAfterSeconds: secondsUntil(ttl, 0) }),
  });
