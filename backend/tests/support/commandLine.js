import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';

const CLI = path.join(import.meta.dirname, '../../cli.js');

function launch(args, env, script = CLI) {
  const child = spawn(process.execPath, [script, ...args], { env: { PORT: '0', ...env } });
  const run = { child, stdout: '', stderr: '' };
  for (const stream of ['stdout', 'stderr'])
    child[stream].on('data', (text) => (run[stream] += text));
  run.finished = once(child, 'close').then(([exitCode]) => ({ ...run, exitCode }));
  return run;
}

export function runCommand(args, env, script) {
  const { child, finished } = launch(args, env, script);
  const giveUp = setTimeout(() => child.kill('SIGKILL'), 30_000);
  return finished.finally(() => clearTimeout(giveUp));
}

/** Starts `serve` or `demo` as its own process, and waits until it says where to go. */
export async function startServer(args, env, script) {
  const run = launch(args, env, script);
  run.printed = async (pattern) => {
    while (!pattern.test(run.stdout)) {
      const { exitCode } = await Promise.race([once(run.child.stdout, 'data'), run.finished]);
      if (exitCode !== undefined) throw new Error(`The server stopped: ${run.stderr}`);
    }
    return pattern.exec(run.stdout);
  };
  [, run.url] = await run.printed(/Open the app: +(\S+)\/app\/\n/);

  run.call = async (method, url, { body, token, headers: others } = {}) => {
    const headers = {
      ...others,
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
    };
    const reply = await fetch(run.url + url, { method, headers, body: JSON.stringify(body) });
    const isJson = reply.headers.get('content-type')?.includes('json');
    return { status: reply.status, body: await (isJson ? reply.json() : reply.text()) };
  };
  run.stop = (signal = 'SIGTERM') => {
    run.child.kill(signal);
    return run.finished;
  };
  return run;
}

/** A server that stops with the test. */
export async function serverFor(t, args, env) {
  const server = await startServer(args, env);
  t.after(() => server.stop());
  return server;
}

/** Lets the helpers in families.js act through `call`, on a server that is another process. */
export const worldThrough = (call, env, script) => ({
  call,
  enterKey: (key, { deviceId = randomUUID() } = {}) =>
    call('POST', '/auth/key', { body: { key, deviceId, platform: 'ios' } }),

  async register(name = 'The Bookworms') {
    const email = `${randomUUID()}@example.org`;
    const { stdout } = await runCommand(
      ['add-family', '--email', email, '--name', name],
      env,
      script,
    );
    return { email, key: stdout.trim().split('\n').at(-1) };
  },
});
