import { createPrivateKey, X509Certificate } from 'node:crypto';
import fs from 'node:fs';
import { isLoopback, SetupError } from '../config.js';
import { Refusal } from '../refusal.js';

function readPem(setting, file, kind, parse) {
  try {
    const pem = fs.readFileSync(file);
    return [pem, parse(pem)];
  } catch (error) {
    throw new SetupError(`${setting} must name a readable PEM file with ${kind} (${error.code}).`);
  }
}

/** Options for an HTTPS server, or undefined if the server has no certificate of its own. */
export function readCertificate({ tlsCert, tlsKey }) {
  if (!tlsCert) return undefined;
  const [cert, leaf] = readPem(
    'TLS_CERT',
    tlsCert,
    'a certificate',
    (pem) => new X509Certificate(String(pem)),
  );
  const [key, privateKey] = readPem('TLS_KEY', tlsKey, 'an unlocked private key', createPrivateKey);
  if (!leaf.checkPrivateKey(privateKey))
    throw new SetupError('TLS_KEY is not the key of the first certificate in TLS_CERT.');
  return { cert, key };
}

/** `protocol` follows X-Forwarded-Proto only when a proxy in TRUSTED_PROXIES sends it. */
export async function refusePlainHttp({ protocol, socket, headers }) {
  if (protocol === 'https') return;
  const isLocal = isLoopback(socket.remoteAddress ?? '') && headers['x-forwarded-proto'] !== 'http';
  if (!isLocal) throw new Refusal('notEncrypted');
}
