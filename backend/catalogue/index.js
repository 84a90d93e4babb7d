import { setTimeout as sleep } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import { DAY, HOUR, SECOND } from '../../rules/time.js';
import { Refusal } from '../refusal.js';
import { createCovers } from './covers.js';
import { openLibraryAt } from './openLibrary.js';
import { STAND_IN_BOOKS } from './standIn.js';

const standIn = async (isbn) => ({
  book: STAND_IN_BOOKS.find((book) => book.isbn === isbn),
  isWhole: true,
});

function lifetimeOf({ book, isWhole }) {
  if (!isWhole) return 10 * SECOND;
  return book ? DAY : HOUR;
}

export function createCatalogue(config, secrets, log) {
  const covers = createCovers(config, secrets);
  const source = config.catalogueUrl ? openLibraryAt(config) : standIn;
  const withCover = (book) => book && { ...book, coverUrl: covers.pathFor(book.coverId) };

  // A fetch that throws stores nothing, so an outage is never remembered as "not found".
  const answers = new LRUCache({
    max: 10_000,
    ttl: DAY,
    noDeleteOnStaleGet: true,
    async fetchMethod(isbn, _stale, { options }) {
      const answer = await source(isbn);
      options.ttl = lifetimeOf(answer);
      return answer;
    },
  });

  const unavailable = (err) => {
    log.warn({ err }, 'the catalogue did not answer');
    throw new Refusal('catalogueDown');
  };

  return {
    lookUp: async (isbn) => withCover((await answers.fetch(isbn).catch(unavailable)).book),
    /** Before a save, in case the look-up has been forgotten. An outage costs a second at most. */
    refresh: (isbn) =>
      Promise.race([
        Promise.allSettled([answers.fetch(isbn)]),
        sleep(SECOND, null, { ref: false }),
      ]),
    /** What the last look-up gave, with no wait, so that it can be used in a transaction. */
    recall: (isbn) => withCover(answers.peek(isbn, { allowStale: true })?.book) ?? undefined,
    cover: (name) => covers.picture(name).catch(unavailable),
  };
}
