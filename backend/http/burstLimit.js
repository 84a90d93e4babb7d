import rateLimit from '@fastify/rate-limit';
import { LIMITS } from '../../rules/limits.js';
import { MINUTE, secondsUntil } from '../../rules/time.js';
import { Refusal } from '../refusal.js';
import { networksOf } from '../services/networks.js';

/** Route options that cap one address's calls in memory, before any hashing or database work. */
export const burstLimit = { config: { rateLimit: {} } };

export const registerBurstLimit = (app) =>
  app.register(rateLimit, {
    global: false,
    max: LIMITS.signInCallsPerMinute,
    timeWindow: MINUTE,
    keyGenerator: (request) => networksOf(request.ip).address,
    errorResponseBuilder: (_request, { ttl }) =>
      new Refusal('tooManyRequests', { retryAfterSeconds: secondsUntil(ttl, 0) }),
  });
