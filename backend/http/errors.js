import { isOutage } from '../database/postgres.js';
import { Refusal } from '../refusal.js';

const NOT_JSON = 'The body is not valid JSON.';

/** Fastify's own messages can quote the input, so each cause gets a sentence of ours. */
const FRAMEWORK_CAUSES = {
  FST_ERR_CTP_INVALID_JSON_BODY: NOT_JSON,
  FST_ERR_CTP_INVALID_MEDIA_TYPE:
    'The Content-Type is not supported. The API takes application/json.',
  FST_ERR_CTP_INVALID_CONTENT_LENGTH:
    'The body is not valid UTF-8, or does not match Content-Length.',
  FST_ERR_BAD_URL: 'The address holds a broken percent escape.',
  FST_ERR_MAX_PARAM_LENGTH: 'Part of the address is too long.',
};

/** The one exit for errors: anything unexpected is logged, and its words stay on the server. */
export function asRefusal(error, log) {
  if (error instanceof Refusal) return error;
  if (error.code?.startsWith?.('FST_CSRF')) return new Refusal('staleForm');
  if (error.statusCode === 413) return new Refusal('tooLarge');
  if (error.statusCode === 404 || error.statusCode === 403) return new Refusal('notFound');
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new Refusal('invalidInput', { sentence: FRAMEWORK_CAUSES[error.code] });
  }
  log.error({ err: error }, 'request failed');
  return new Refusal(isOutage(error) ? 'noDatabase' : 'serverFault');
}

export function startRefusing(reply, { status, details }) {
  if (details.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
  return reply.code(status);
}

export const answerWithJson = (log) => (error, _request, reply) => {
  const refusal = asRefusal(error, log);
  return startRefusing(reply, refusal).send(refusal.toJSON());
};
