// Installs the product in an empty folder as an operator would, and uses it. It takes the packed
// tarball, or with --git the last commit of this repository.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { startServer, worldThrough } from '../backend/tests/support/commandLine.js';
import { loanIn, succeeded, twoNeighbours } from '../backend/tests/support/families.js';
import { ROOT } from './run.js';

const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'books-install-'));
process.on('exit', () => fs.rmSync(folder, { recursive: true, force: true }));
const npm = (cwd, ...args) =>
  execFileSync('npm', args, { cwd, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });

function pack() {
  const [{ filename, files }] = JSON.parse(
    npm(ROOT, 'pack', '--json', '--pack-destination', folder),
  );
  assert.deepEqual(
    files.map((file) => file.path).filter((file) => /tests\/|secret$|\.sqlite/.test(file)),
    [],
  );
  return `./${filename}`;
}

fs.writeFileSync(
  path.join(folder, 'package.json'),
  JSON.stringify({ allowScripts: { 'better-sqlite3': true } }),
);
npm(folder, 'install', process.argv.includes('--git') ? `git+${pathToFileURL(ROOT)}` : pack());

process.chdir(folder);
const command = path.join(folder, 'node_modules/.bin/neighbourhood-books');
const server = await startServer(['serve'], {}, command);
try {
  async function download(url) {
    const reply = await fetch(server.url + url);
    assert.equal(reply.status, 200, url);
    return reply.text();
  }
  for (const page of ['/portal', '/app/']) {
    const links = [...(await download(page)).matchAll(/(?:src|href)="(\/[^"#]+)/g)];
    assert.ok(links.length > 1, page);
    for (const [, link] of links) await download(link);
  }

  const families = await twoNeighbours(worldThrough(server.call, {}, command));
  await loanIn('returned', families);
  const { places } = await succeeded(
    families.lender.call('POST', '/places/search', { query: 'York UK' }),
  );
  assert.equal(places[0].name, 'York');
  execFileSync(command, ['backup', 'copy.sqlite']);
} finally {
  await server.stop();
}
await (await startServer(['demo'], {}, command)).stop();
console.log('The installed product serves the portal, the API, the web app and the demo.');
