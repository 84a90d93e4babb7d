import { setImmediate as nextTurn } from 'node:timers/promises';
import { createCatalogue } from './catalogue/index.js';
import { openDatabase } from './database/index.js';
import { createMailer } from './mail/mailer.js';
import { createNews } from './news.js';
import { loadSecrets } from './secrets.js';
import { createAccessTokens } from './services/accessTokens.js';
import { drawMissingPins } from './services/neighbours.js';

/** Opens what services need. Each service takes this context as its first argument. */
export async function openContext(config, { log, clock = Date.now, print }) {
  const db = await openDatabase(config, log);
  try {
    const secrets = await loadSecrets(db, config);
    await drawMissingPins({ db });
    const unfinished = new Set();

    /** Keeps the database open until `running` has settled, and gives it back. */
    function holdOpen(running) {
      const forget = () => unfinished.delete(running);
      unfinished.add(running);
      running.then(forget, forget);
      return running;
    }

    /** For work that must neither delay nor fail the reply. */
    const inBackground = (work) =>
      holdOpen(
        Promise.resolve()
          .then(work)
          .catch((err) => log.error({ err }, 'background work failed')),
      );

    // The extra turn lets what has just finished start its next step.
    async function settled() {
      while (unfinished.size) await Promise.allSettled(unfinished).then(() => nextTurn());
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
      news: createNews(config, log),
      holdOpen,
      inBackground,
      settled,
      close: () => settled().then(() => db.destroy()),
    };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
