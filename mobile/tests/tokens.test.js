import { once } from 'node:events';
import http from 'node:http';
import { exchangeKey } from '../src/api/keyEntry';
import { readSignIn } from '../src/api/savedSignIn';
import { sendSignedIn } from '../src/api/signedInCalls';
import { withRealServer } from './support/phone';

const server = withRealServer();
const whoAmI = () => sendSignedIn({ url: '/family' });

/** Puts a relay before the server. `answer` can reply in its place by giving [status, body]. */
async function relay(answer) {
  const real = process.env.EXPO_PUBLIC_API_URL;
  const seen = [];
  const proxy = http.createServer((request, reply) => {
    seen.push(request.url);
    const [status, body] = answer(request.url) ?? [];
    if (status) return reply.writeHead(status).end(body);
    const { method, headers } = request;
    return request.pipe(
      http.request(real + request.url, { method, headers }, (from) =>
        from.pipe(reply.writeHead(from.statusCode, from.headers)),
      ),
    );
  });
  await once(proxy.listen(0, '127.0.0.1').unref(), 'listening');
  process.env.EXPO_PUBLIC_API_URL = `http://127.0.0.1:${proxy.address().port}`;
  return seen;
}

beforeEach(async () => {
  await exchangeKey((await server('register')).key);
  await server('pass', 11 * 60_000);
});

test('many calls with an expired token share one refresh', async () => {
  const seen = await relay(() => null);
  const families = await Promise.all(Array.from({ length: 8 }, whoAmI));
  expect(families.map((family) => family.displayName)).toEqual(Array(8).fill('The Bookworms'));
  expect(seen.filter((url) => url === '/auth/refresh')).toHaveLength(1);
});

test.each([
  [429, '{"code":"tooManyRequests","error":"Wait."}'],
  [500, '{"code":"serverFault","error":"Sorry."}'],
  [502, 'Bad gateway'],
  [401, '<h1>Sign in to this Wi-Fi</h1>'],
  [200, '<h1>Sign in to this Wi-Fi</h1>'],
  [200, '{"welcome":"to this Wi-Fi"}'],
])('a refresh answered by %i %s signs nobody out', async (status, body) => {
  let isBroken = true;
  await relay((url) => (isBroken && url === '/auth/refresh' ? [status, body] : null));
  await expect(whoAmI()).rejects.toThrow();
  expect((await readSignIn()).attemptId).toHaveLength(36);

  isBroken = false;
  expect((await whoAmI()).displayName).toBe('The Bookworms');
});

test('a definite refusal clears the tokens', async () => {
  await sendSignedIn({ method: 'POST', url: '/auth/sign-out' });
  await expect(whoAmI()).rejects.toMatchObject({ code: 'signedOut' });
  expect(await readSignIn()).toBeNull();
});
