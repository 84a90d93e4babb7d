import { setTimeout as sleep } from 'node:timers/promises';
import { LIMITS } from '../../rules/limits.js';
import { tidyText } from '../../rules/text.js';
import { SECOND } from '../../rules/time.js';
import { download } from './download.js';
import { seriesIn } from './series.js';

const RECORD_KEY = /^\/(?:books|works|authors|series)\/\w+$/;
const MOST_REDIRECTS = 3;

const listOf = (value) => (Array.isArray(value) ? value : []);
const clip = (text, most) =>
  (typeof text === 'string' && [...tidyText(text)].slice(0, most).join('').trim()) || null;

// An edition has [{key}], and a work [{author: {key}}].
const authorKeysOf = (record) =>
  listOf(record?.authors)
    .map((entry) => (entry?.author ?? entry)?.key)
    .slice(0, LIMITS.authorsPerBook);

/** Spaces calls out. One whose turn would come after its deadline fails at once, and takes no turn. */
function createPacer(perSecond) {
  let nextTurn = 0;
  return (deadline) => {
    const turn = Math.max(nextTurn, performance.now());
    if (turn >= deadline) throw new RangeError('The catalogue is too busy');
    nextTurn = turn + SECOND / perSecond;
    return sleep(turn - performance.now());
  };
}

async function seriesOf(edition, work, title, optional) {
  const [entry] = listOf(work?.series);
  const name = clip((await optional(entry?.series?.key))?.name, LIMITS.series);
  if (name)
    return {
      series: name,
      volume: /^\d{1,4}$/.test(entry.position) ? Number(entry.position) : null,
    };

  const seriesNotes = listOf(edition.series)
    .map((note) => clip(note, LIMITS.series))
    .filter(Boolean);
  const { series, volume } = seriesIn({
    title,
    subtitle: clip(edition.subtitle, LIMITS.title),
    seriesNotes,
  });
  return { series: clip(series, LIMITS.series), volume };
}

/** Gives `lookUp(isbn)`: `{book, isWhole}`, with `book` null if there is none. An outage throws. */
export function openLibraryAt({ catalogueUrl, catalogueRate, mailFrom }, patience = 4 * SECOND) {
  const contact = mailFrom?.match(/[\w.+-]+@[\w.-]+/)?.[0];
  const headers = { 'user-agent': `NeighbourhoodBooks${contact ? ` (${contact})` : ''}` };
  // Open Library allows one call a second, or three to a caller who gives an address.
  const waitForTurn = createPacer(catalogueRate ?? (contact ? 3 : 1));

  return async function lookUp(isbn) {
    const deadline = performance.now() + patience;
    const signal = AbortSignal.timeout(patience);
    let isWhole = true;

    async function read(path, redirects = 0) {
      await waitForTurn(deadline);
      const body = await download(`${catalogueUrl}${path}.json`, {
        headers,
        signal,
        mostBytes: 2 ** 20,
      });
      const record = body && JSON.parse(body);
      if (record?.type?.key === '/type/delete') return null;
      if (record?.type?.key !== '/type/redirect') return record;
      return RECORD_KEY.test(record.location) && redirects < MOST_REDIRECTS
        ? read(record.location, redirects + 1)
        : null;
    }

    /** A detail that cannot be had leaves its field empty, and the rest stands. */
    const optional = async (key) =>
      RECORD_KEY.test(key) ? read(key).catch(() => void (isWhole = false)) : null;

    const edition = await read(`/isbn/${isbn}`);
    if (!edition) return { book: null, isWhole };
    if (!edition.key && !edition.title) throw new TypeError('The reply is not a record');

    const work = await optional(listOf(edition.works)[0]?.key);
    const authorKeys = [edition, work].map(authorKeysOf).find((keys) => keys.length) ?? [];
    const title = clip(
      [edition.title_prefix, edition.title ?? work?.title].filter(Boolean).join(' '),
      LIMITS.title,
    );
    const [authors, series] = await Promise.all([
      Promise.all(authorKeys.map(optional)),
      seriesOf(edition, work, title, optional),
    ]);

    const names = authors.map((author) => clip(author?.name, LIMITS.authorName)).filter(Boolean);
    const coverId = [...listOf(edition.covers), ...listOf(work?.covers)].find(
      (id) => Number.isSafeInteger(id) && id > 0,
    );
    return { book: { isbn, title, authors: [...new Set(names)], ...series, coverId }, isWhole };
  };
}
