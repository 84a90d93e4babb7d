import swagger from '@fastify/swagger';
import { toJsonSchema } from '@valibot/to-json-schema';
import Fastify from 'fastify';
import { refusal } from '../backend/http/replies.js';
import { apiRoutes } from '../backend/routes/index.js';
import { THIS_RELEASE } from '../backend/tests/support/releases.js';

export const OPENAPI_FILE = new URL('../docs/openapi.json', import.meta.url);

const INFO = {
  title: 'Neighbourhood Books',
  version: THIS_RELEASE,
  description: 'Generated from the route schemas. docs/api.md has the socket, errors and limits.',
};
const IDEMPOTENCY_KEY = {
  type: 'object',
  properties: {
    'Idempotency-Key': {
      type: 'string',
      maxLength: 255,
      description: 'Repeats get the first reply.',
    },
  },
};

// Checks that JSON Schema cannot state, such as an ISBN's check digit, are left out.
const AS_SENT = { target: 'openapi-3.0', typeMode: 'input', errorMode: 'ignore' };

function asJsonSchema(input) {
  const { required, ...schema } = toJsonSchema(input, AS_SENT);
  // OpenAPI 3.0 forbids an empty list here.
  return required.length ? { ...schema, required } : schema;
}

function describeRoute({ url, schema: { summary, response, ...inputs }, route: { config = {} } }) {
  const declared = Object.entries(inputs).filter(
    ([, input]) => Object.keys(input.entries ?? {}).length,
  );
  const schema = {
    summary,
    ...Object.fromEntries(declared.map(([part, input]) => [part, asJsonSchema(input)])),
    ...(config.signedIn && { security: [{ accessToken: [] }] }),
    ...(config.replayable && { headers: IDEMPOTENCY_KEY }),
    response: {
      ...Object.fromEntries(
        Object.entries(response).map(([status, reply]) => [
          status,
          { ...reply, 'x-response-description': 'Done' },
        ]),
      ),
      default: { $ref: 'Refusal#', description: 'Refused' },
    },
  };
  return { url, schema };
}

/** The OpenAPI description of the routes as they are now. */
export async function describeApi() {
  const app = Fastify().addSchema({ $id: 'Refusal', ...refusal });
  const accessToken = { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' };
  await app.register(swagger, {
    openapi: { info: INFO, components: { securitySchemes: { accessToken } } },
    refResolver: { buildLocalReference: (schema) => schema.$id },
    transform: describeRoute,
  });
  await app.register(apiRoutes, { ctx: {} }).ready();
  return JSON.parse(JSON.stringify(app.swagger()));
}
