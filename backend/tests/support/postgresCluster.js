import { execFile } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

const run = promisify(execFile);

export const newestPostgres = () => Math.max(...fs.readdirSync(DEBIAN_VERSIONS));

export async function freePort() {
  const server = net.createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** A throwaway cluster of Debian's PostgreSQL, on loopback. */
export async function startPostgres() {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'books-postgres-'));
  const port = await freePort();
  // PostgreSQL refuses to run as root.
  const asOwner = process.getuid() === 0 ? ['runuser', '-u', 'postgres', '--'] : [];
  if (asOwner.length) await run('chown', ['postgres', folder]);

  function tool(name, ...args) {
    const [program, ...rest] = [...asOwner, `${DEBIAN_VERSIONS}/${newestPostgres()}/bin/${name}`];
    return run(program, [...rest, '-D', 'data', ...args], { cwd: folder });
  }
  const start = () =>
    tool('pg_ctl', '-l', 'log', '-o', `-p ${port} -k ${folder} -h 127.0.0.1 -N 300`, 'start');
  /** A "fast" stop is a clean one, and an "immediate" stop is a crash. */
  const stop = (mode) => tool('pg_ctl', '-m', mode, 'stop');

  await tool('initdb', '--auth=trust', '--username=postgres', '--encoding=UTF8', '--no-locale');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    erase: () => stop('immediate').finally(() => fs.rmSync(folder, { recursive: true })),
  };
}
