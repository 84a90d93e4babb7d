// Exports the iOS and Android bundles, and checks the permissions that a build would ask for.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import { run, runExpo } from './run.js';

const IOS_PROMPTS = ['NSCameraUsageDescription', 'NSLocationWhenInUseUsageDescription'];
const ANDROID_PROMPTS = [
  'CAMERA',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'POST_NOTIFICATIONS',
];
// Granted at install with no prompt: the network, and what notifications need.
const ANDROID_UNPROMPTED = [
  'INTERNET',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'VIBRATE',
  'RECEIVE_BOOT_COMPLETED',
];

const jsonFrom = (output) => JSON.parse(output.slice(output.indexOf('{')));
const CAPTURED = { stdio: ['ignore', 'pipe', 'inherit'], maxBuffer: 2 ** 26 };

// Hermes's compiler is not shipped for Arm Linux, and the imports are checked without it.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
runExpo(`export --platform ios --platform android --output-dir dist/phones ${bytecode}`);

const { ios, android } = jsonFrom(runExpo('config --type introspect --json', CAPTURED))._internal
  .modResults;

const iosPrompts = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
assert.deepEqual(iosPrompts.sort(), IOS_PROMPTS);
assert.deepEqual(ios.infoPlist.UIBackgroundModes ?? [], []);

// A build also merges in each library's own manifest, less what the app's removes.
const libraryManifests = run('npm ls --workspace mobile --omit dev --all --parseable', CAPTURED)
  .trim()
  .split('\n')
  .map((folder) => `${folder}/android/src/main/AndroidManifest.xml`)
  .filter((file) => fs.existsSync(file));
const fromLibraries = libraryManifests.flatMap((file) =>
  [...fs.readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)].map(
    (match) => match[1],
  ),
);

const declared = android.manifest.manifest['uses-permission'].map((entry) => entry.$);
const removed = declared
  .filter((entry) => entry['tools:node'] === 'remove')
  .map((entry) => entry['android:name']);
const requested = [
  ...new Set([...declared.map((entry) => entry['android:name']), ...fromLibraries]),
]
  .filter((name) => !removed.includes(name))
  .map((name) => name.replace('android.permission.', ''));

assert.deepEqual(
  requested.filter((name) => !ANDROID_UNPROMPTED.includes(name)).sort(),
  ANDROID_PROMPTS.sort(),
);
assert.equal(android.manifest.manifest.application[0].$['android:allowBackup'], 'false');
console.log(`iOS asks for: ${iosPrompts.join(', ')}\nAndroid declares: ${requested.join(', ')}`);
