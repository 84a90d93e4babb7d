import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import fc from 'fast-check';
import { GRUFFALO, joinFamily, NO_ISBN, succeeded } from './families.js';

const FAMILIES = 4;
const PHONES = 8;

/** Families who lend at random, and keep the `acknowledged` writes: those that got a 2xx. */
export async function startTraffic(world) {
  const draws = fc.sample(fc.nat(), { seed: 5, numRuns: 10_007 });
  let drawn = 0;
  const oneOf = (options) => options[draws[drawn++ % draws.length] % options.length];

  const acknowledged = { books: [], loans: [], moves: [], messages: [] };
  const progress = new EventEmitter();
  async function write(kind, family, url, body) {
    const reply = await family.call('POST', url, body, { 'idempotency-key': randomUUID() });
    if ([409, 429].includes(reply.status)) return;
    acknowledged[kind].push({ ...(await succeeded(reply)), ...body });
    progress.emit('write');
  }

  const shelve = (family) =>
    write('books', family, '/books', {
      ...oneOf([GRUFFALO, NO_ISBN]),
      authors: [],
      ownerChildId: family.child.id,
    });
  const ask = (family) =>
    write('loans', family, '/loans', {
      bookId: oneOf(acknowledged.books).id,
      borrowerChildId: family.child.id,
    });

  async function carryOn(family) {
    const loan = oneOf((await family.get('/loans')).loans.filter(({ actions }) => actions.length));
    if (!loan) return ask(family);
    if (oneOf([true, false, false, false]))
      return write('messages', family, `/loans/${loan.id}/messages`, { presetCode: 'thatWorks' });
    // Mostly onwards, so that many loans reach their handover and return.
    const onwards = loan.actions.filter((to) => !['cancelled', 'declined'].includes(to));
    const to = oneOf([...loan.actions, ...onwards, ...onwards, ...onwards]);
    if (!onwards.length && oneOf([true, true, true, false])) return undefined;
    return write('moves', family, `/loans/${loan.id}/transition`, { to, barcode: loan.isbn });
  }

  const families = [];
  for (let n = 0; n < FAMILIES; n += 1) {
    families.push(await joinFamily(world, { east: 300 * n }));
    await shelve(families[n]);
  }

  let isStopping = false;
  const steps = [shelve, ask, ask, ...Array(12).fill(carryOn)];
  const running = Promise.all(
    Array.from({ length: PHONES }, async () => {
      while (!isStopping) await oneOf(steps)(oneOf(families));
    }),
  );

  return {
    families,
    acknowledged,
    async waitForWrites(count) {
      for (let n = 0; n < count; n += 1) await Promise.race([once(progress, 'write'), running]);
    },
    stop() {
      isStopping = true;
      return running;
    },
  };
}
