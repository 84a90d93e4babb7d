import assert from 'node:assert/strict';
import fs from 'node:fs';
import { test } from 'node:test';
import { Validator } from '@seriousme/openapi-schema-validator';
import Ajv from 'ajv';
import { describeApi, OPENAPI_FILE } from '../../scripts/describeApi.js';
import { goodBodies } from './support/goodBodies.js';
import { recordingOf, THIS_RELEASE } from './support/releases.js';
import { worldFor } from './support/world.js';

const published = JSON.parse(fs.readFileSync(OPENAPI_FILE, 'utf8'));
const ajv = new Ajv({ strict: false, validateFormats: false });

function assertMatches({ content }, value, about) {
  assert.ok(
    ajv.validate(content['application/json'].schema, value),
    `${about}: ${ajv.errorsText()}`,
  );
}

test('docs/openapi.json is valid, and is what the routes give (npm run openapi)', async () => {
  assert.deepEqual(await new Validator().validate(published), { valid: true });
  assert.deepEqual(published, await describeApi());
});

test('real bodies and replies match the description', async (t) => {
  for (const [route, body] of Object.entries(goodBodies({ id: crypto.randomUUID() }))) {
    const [method, pattern] = route
      .toLowerCase()
      .replace(/:(\w+)/, '{$1}')
      .split(' ');
    const { requestBody } = published.paths[pattern][method];
    if (body) assertMatches(requestBody, body, route);
    else assert.equal(requestBody, undefined, route);
  }

  const { families, worldOptions } = recordingOf(THIS_RELEASE, false);
  const world = await worldFor(t, worldOptions);
  for (const { accessToken: token, replies } of families) {
    for (const url of Object.keys(replies)) {
      const { responses } = published.paths[url.split('?')[0].replace(/[\da-f-]{36}/, '{id}')].get;
      assertMatches(responses[200], (await world.call('GET', url, { token })).body, url);
    }
  }
});
