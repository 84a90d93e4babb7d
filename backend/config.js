import path from 'node:path';
import ipaddr from 'ipaddr.js';
import * as v from 'valibot';

/** A fault that the operator can mend, shown as one sentence with no stack. */
export class SetupError extends Error {}

const MIN_SECRET_LENGTH = 32;

const urlWith = (protocols, sentence) =>
  v.pipe(
    v.string(),
    v.check((text) => protocols.includes(URL.parse(text)?.protocol), sentence),
  );

const webAddress = v.pipe(
  urlWith(['http:', 'https:'], 'must start with https:// or http://'),
  v.transform((text) => text.replace(/\/+$/, '')),
);

const isAddressOrRange = (text) =>
  ipaddr.IPv4.isValidFourPartDecimal(text.split('/')[0]) || text.includes(':')
    ? ipaddr.isValid(text) || ipaddr.isValidCIDR(text)
    : false;

const SETTINGS = {
  PORT: {
    about: 'The port to listen on.',
    usual: '3000',
    schema: v.pipe(
      v.string(),
      v.check((text) => /^\d+$/.test(text) && text <= 65535, 'must be a number up to 65535'),
      v.transform(Number),
    ),
  },
  HOST: { about: 'The address to listen on.', usual: '127.0.0.1' },
  DATA_DIR: { about: 'The folder for the SQLite database and the secret.', usual: './data' },
  DATABASE_URL: {
    about: 'Use PostgreSQL in place of SQLite.',
    schema: urlWith(['postgres:', 'postgresql:'], 'must start with postgres://'),
  },
  SERVER_SECRET: {
    about: 'Protects keys and tokens. Made on first run, but required with DATABASE_URL.',
    schema: v.pipe(
      v.string(),
      v.minLength(MIN_SECRET_LENGTH, `must have at least ${MIN_SECRET_LENGTH} characters`),
    ),
  },
  PUBLIC_URL: {
    about: 'The address at which families reach this server.',
    schema: v.pipe(
      webAddress,
      v.check((text) => URL.parse(text)?.pathname === '/', 'must have no path'),
      v.transform((text) => new URL(text).origin),
      v.check(
        (origin) => origin.startsWith('https:') || isLoopback(new URL(origin).hostname),
        'must start with https://, unless it names this machine',
      ),
    ),
  },
  TLS_CERT: { about: 'A PEM file with this server’s certificate and its chain, to serve HTTPS.' },
  TLS_KEY: { about: 'A PEM file with that certificate’s private key.' },
  TRUSTED_PROXIES: {
    about: 'Your TLS proxy’s addresses or ranges, with commas between.',
    schema: v.pipe(
      v.string(),
      v.transform((text) => text.split(/[\s,]+/).filter(Boolean)),
      v.everyItem(isAddressOrRange, 'must list IP addresses or ranges, such as 127.0.0.1'),
    ),
  },
  SMTP_URL: {
    about: 'The mail server. Without one, mail goes to DATA_DIR/mail and the terminal.',
    schema: urlWith(['smtp:', 'smtps:'], 'must start with smtp:// or smtps://'),
  },
  PUSH_URL: {
    about: 'A gorush gateway for reminders. Without one, they go by mail.',
    schema: webAddress,
  },
  CATALOGUE_URL: {
    about: 'A server that speaks Open Library’s protocol. Without one, a small table answers.',
    schema: webAddress,
  },
  CATALOGUE_RATE: {
    about:
      'Catalogue calls a second. It is 3 with MAIL_FROM as the contact address, and otherwise 1.',
    schema: v.pipe(
      v.string(),
      v.regex(/^[1-9]\d*$/, 'must be a whole number above 0'),
      v.transform(Number),
    ),
  },
  COVERS_URL: {
    about: 'That catalogue’s server for covers. Without one, covers are drawn.',
    schema: webAddress,
  },
  MAP_TILE_URL: {
    about: 'Tiles for the web map, with {z}, {x} and {y}. Without them, it is a grid.',
    schema: v.pipe(
      webAddress,
      v.check((text) => /\{z\}/.test(text) && /\{x\}/.test(text), 'must hold {z}, {x} and {y}'),
    ),
  },
  MAP_TILE_CREDIT: { about: 'The credit line that the tiles’ licence asks for.' },
  LOG_LEVEL: {
    about: 'How much to log: error, warn, info, or debug for a line on each request.',
    usual: 'info',
    schema: v.picklist(['error', 'warn', 'info', 'debug'], 'must be error, warn, info or debug'),
  },
  MAIL_FROM: {
    about: 'The sender of mail.',
    schema: v.pipe(v.string(), v.includes('@', 'must hold an e-mail address')),
  },
};

const camelCase = (name) => name.toLowerCase().replace(/_(.)/g, (_, first) => first.toUpperCase());

function readSetting(name, env) {
  const { usual, schema = v.string() } = SETTINGS[name];
  const text = env[name]?.trim() || usual;
  if (text === undefined) return undefined;

  const result = v.safeParse(schema, text, { abortPipeEarly: true });
  if (!result.success) throw new SetupError(`${name} ${result.issues[0].message}.`);
  return result.output;
}

/** Settings by their camel-case names: `SMTP_URL` becomes `smtpUrl`. */
export function readConfig(env) {
  const config = Object.fromEntries(
    Object.keys(SETTINGS).map((name) => [camelCase(name), readSetting(name, env)]),
  );
  if (config.databaseUrl && !config.serverSecret) {
    throw new SetupError('SERVER_SECRET is required with DATABASE_URL.');
  }
  if (config.tlsCert && !config.tlsKey) throw new SetupError('TLS_KEY is required with TLS_CERT.');
  if (config.tlsKey && !config.tlsCert) throw new SetupError('TLS_CERT is required with TLS_KEY.');
  return { ...config, dataDir: path.resolve(config.dataDir) };
}

export const describeSettings = () =>
  Object.entries(SETTINGS)
    .map(([name, { about, usual }]) => `  ${name.padEnd(17)}${about}${usual ? ` (${usual})` : ''}`)
    .join('\n');

export function isLoopback(host) {
  const bare = host.replace(/^\[|\]$/g, '');
  return (
    bare === 'localhost' || (ipaddr.isValid(bare) && ipaddr.process(bare).range() === 'loopback')
  );
}
