import { createCatalogue } from './catalogue/index.js';
import { connectDatabase, migrate } from './database.js';
import { createMailer } from './mail/mailer.js';
import { loadSecrets } from './secrets.js';
import { createAccessTokens } from './services/accessTokens.js';
import { createNews } from './services/liveUpdates.js';

/** Opens what services need. Each service takes this context as its first argument. */
export async function openContext(config, { log, clock = Date.now, print }) {
  const db = connectDatabase(config, log);
  try {
    await migrate(db);
    const secrets = await loadSecrets(db, config);
    const unfinished = new Set();

    /** For work that must neither delay nor fail the reply. */
    function inBackground(work) {
      const running = Promise.resolve()
        .then(work)
        .catch((err) => log.error({ err }, 'background work failed'))
        .finally(() => unfinished.delete(running));
      unfinished.add(running);
      return running;
    }

    async function settled() {
      while (unfinished.size) await Promise.all(unfinished);
    }

    return {
      config,
      db,
      clock,
      log,
      secrets,
      accessTokens: createAccessTokens(secrets, clock),
      catalogue: createCatalogue(config, secrets, log),
      sendMail: createMailer(config, print),
      news: createNews(),
      inBackground,
      settled,
      close: () => settled().then(() => db.destroy()),
    };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
