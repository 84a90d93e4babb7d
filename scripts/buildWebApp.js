// npm runs this as `prepare`, so a tarball and an install from git both hold the web app.
import fs from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { ROOT, runExpo } from './run.js';
import { whenChanged } from './whenChanged.js';

process.chdir(ROOT);

const WEB_BUILD = 'mobile/dist/web';
// Standard output stays clear, since `npm pack` prints the tarball's name there.
const ON_STDERR = { stdio: ['ignore', 2, 2] };

const filesIn = (folder, recursive) =>
  fs
    .readdirSync(folder, { recursive, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));

const sources = [
  'package-lock.json',
  'scripts/buildWebApp.js',
  ...filesIn('rules'),
  ...filesIn('mobile'),
  ...filesIn('mobile/src', true),
  ...filesIn('mobile/assets'),
];

whenChanged(sources, `${WEB_BUILD}/.built`, () => {
  console.error('Building the web app.');
  runExpo('export --platform web --output-dir dist/web', ON_STDERR);
  for (const file of filesIn(WEB_BUILD, true).filter((name) => /\.(js|css|ttf|wasm)$/.test(name))) {
    const content = fs.readFileSync(file);
    fs.writeFileSync(`${file}.gz`, gzipSync(content, { level: 9 }));
    fs.writeFileSync(`${file}.br`, brotliCompressSync(content));
  }
});
