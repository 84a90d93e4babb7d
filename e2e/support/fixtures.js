import { test as base, expect } from '@playwright/test';
import { openWorld } from '../../backend/tests/support/world.js';
import { openPhone } from './phone.js';

/** Each test gets its own server, database and mailbox, and fails if a request leaves the machine. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async world({}, use) {
    const world = await openWorld({ now: Date.now() });
    await world.listen();
    await use(world);
    await world.close();
  },

  async newPhone({ browser, world }, use) {
    const faults = [];
    await use((options) => openPhone(browser, world, faults, options));
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(faults).toEqual([]);
  },
});

export { expect };
