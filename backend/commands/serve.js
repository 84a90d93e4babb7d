import { buildApp } from '../app.js';
import { isReachableByOthers, readConfig, SetupError } from '../config.js';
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

export async function serve() {
  const config = readConfig(process.env);
  if (isReachableByOthers(config) && !config.smtpUrl) {
    throw new SetupError(
      'SMTP_URL is required when other machines can reach this server (HOST, PUBLIC_URL or TRUSTED_PROXIES says that they can), since parents need their codes.',
    );
  }

  const ctx = await openForTerminal(config);
  const url = await listenUntilStopped(ctx, await buildApp(ctx));

  const notes = Object.entries(whatIsMissed(config))
    .filter(([, missed]) => missed)
    .map(([name, missed]) => `${name} is not set. ${missed}\n`);
  console.log(`Neighbourhood Books is running.

  Get a family key:  ${url}/portal
  Open the app:      ${url}/app/

${notes.join('')}`);
}
