import { errorCodes } from 'fastify';
import * as v from 'valibot';
import { NOT_AN_OBJECT, record, uuid } from '../../rules/fields.js';
import { Refusal } from '../refusal.js';

export const idInPath = record({ id: uuid('The id in the address') });

export function parseInput(schema, input) {
  // To valibot a list is an object, and an empty one would pass for a body with no fields.
  if (Array.isArray(input)) throw new Refusal('invalidInput', { sentence: NOT_AN_OBJECT });
  const { success, output, issues } = v.safeParse(schema, input, { abortEarly: true });
  if (success) return output;
  const [{ message, path }] = issues;
  throw new Refusal('invalidInput', { sentence: message, field: path?.[0].key.slice(0, 40) });
}

const JSON_TYPE = /^application\/json\s*(;|$)/i;
const NOTHING = record({});

/** Makes every route in `scope` take JSON by its valibot schemas, and nothing it has not named. */
export function acceptOnlyDeclaredInput(scope) {
  const parseJson = scope.getDefaultJsonParser('error', 'error');
  scope.removeAllContentTypeParsers();
  // Many clients name a type, and not always JSON, on a call that has no body.
  scope.addContentTypeParser('*', { parseAs: 'string' }, (request, body, done) => {
    if (!body) return done(null, undefined);
    if (JSON_TYPE.test(request.headers['content-type'])) return parseJson(request, body, done);
    return done(new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE());
  });

  scope.setValidatorCompiler(({ schema }) => (input) => {
    try {
      return { value: parseInput(schema, input) };
    } catch (error) {
      return { error };
    }
  });

  scope.addHook('onRoute', (route) => {
    const takesBody = !['GET', 'HEAD'].includes(route.method);
    route.schema = {
      querystring: NOTHING,
      ...(takesBody && { body: v.nullish(NOTHING) }),
      ...route.schema,
    };
  });
}
