import { LRUCache } from 'lru-cache';
import { SECOND } from '../../rules/time.js';
import { download } from './download.js';

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

/** Covers pass through this server, so that no child's phone calls a third party for one. */
export function createCovers({ coversUrl }, secrets) {
  // An image request carries no token. The seal keeps this from being a relay for just any cover.
  const nameOf = (id) =>
    `${id}-${secrets.digestBytes('cover', String(id)).toString('hex').slice(0, 16)}`;

  const pictures = new LRUCache({
    maxSize: 16 * 2 ** 20,
    sizeCalculation: (picture) => picture.length,
    async fetchMethod(id) {
      const options = { signal: AbortSignal.timeout(8 * SECOND), mostBytes: 2 ** 19 };
      const picture = await download(`${coversUrl}/b/id/${id}-M.jpg?default=false`, options);
      return picture?.subarray(0, 3).equals(JPEG_START) ? picture : undefined;
    },
  });

  return {
    pathFor: (id) => (coversUrl && id ? `/covers/${nameOf(id)}` : null),

    async picture(name) {
      const [id] = name.split('-');
      return coversUrl && name === nameOf(id) ? pictures.fetch(id) : undefined;
    },
  };
}
