// The test world as a child process, for the app's tests, which run under another module loader.
import { joinFamily, loanIn, twoNeighbours } from './families.js';
import { everyRow } from './storage.js';
import { openWorld } from './world.js';

const world = await openWorld({ now: Date.now(), env: JSON.parse(process.argv[2]) });

const COMMANDS = {
  register: () => world.register(),
  join: () => joinFamily(world),
  pass: (milliseconds) => world.pass(milliseconds),
  rows: () => everyRow(world.ctx.db),
  async loanIn(state) {
    const families = await twoNeighbours(world);
    return { ...families, ...(await loanIn(state, families)) };
  },
};

process.on('message', async ([name, ...args]) =>
  process.send((await COMMANDS[name](...args)) ?? {}),
);
process.on('disconnect', () => world.close());
process.send({ url: await world.listen() });
