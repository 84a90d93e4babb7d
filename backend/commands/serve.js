import { buildApp } from '../app.js';
import { isLoopback, readConfig, SetupError } from '../config.js';
import { readCertificate } from '../http/encryption.js';
import { mailFolder } from '../mail/mailer.js';
import { listenUntilStopped, openForTerminal } from './lifecycle.js';

const whatIsMissed = (config) => ({
  SMTP_URL:
    !config.smtpUrl &&
    `Parents get no mail. It is shown here and kept in ${mailFolder(config.dataDir)}.`,
  PUSH_URL: !config.pushUrl && 'Phones get no push messages, so reminders go by mail.',
  CATALOGUE_URL: !config.catalogueUrl && 'Only a few well-known books fill in by themselves.',
  COVERS_URL: !config.coversUrl && 'Books get drawn covers.',
  MAP_TILE_URL: !config.mapTileUrl && 'In a browser the map is a plain grid.',
});

/** What a server must have before other machines may reach it. */
function refuseUnsafe({ host, publicUrl, trustedProxies, tlsCert, smtpUrl }) {
  const hasProxy = Boolean(trustedProxies?.length);
  const isOpen = !isLoopback(host);
  const hasPublicName = publicUrl && !isLoopback(new URL(publicUrl).hostname);
  const faults = [
    isOpen &&
      !tlsCert &&
      !hasProxy &&
      'HOST lets other machines in, and they are never served plain HTTP. Set TLS_CERT and TLS_KEY, or name your TLS proxy in TRUSTED_PROXIES.',
    (isOpen || hasProxy || hasPublicName) &&
      !smtpUrl &&
      'SMTP_URL is required when other machines can reach this server (HOST, PUBLIC_URL or TRUSTED_PROXIES says that they can), since parents need their codes.',
  ].filter(Boolean);
  if (faults.length) throw new SetupError(faults.join('\n'));
}

export async function serve() {
  const config = readConfig(process.env);
  refuseUnsafe(config);
  const https = readCertificate(config);

  const ctx = await openForTerminal(config);
  const url = await listenUntilStopped(ctx, await buildApp(ctx, { https }));

  const notes = Object.entries(whatIsMissed(config))
    .filter(([, missed]) => missed)
    .map(([name, missed]) => `${name} is not set. ${missed}\n`);
  console.log(`Neighbourhood Books is running.

  Get a family key:  ${url}/portal
  Open the app:      ${url}/app/

${notes.join('')}`);
}
