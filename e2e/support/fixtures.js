import { test as base, expect } from '@playwright/test';
import { openCatalogueServer } from '../../backend/tests/support/catalogueServer.js';
import { openWorld } from '../../backend/tests/support/world.js';
import { openPhone } from './phone.js';

/** Each test gets its own server, database and mailbox, and fails if a request leaves the machine. */
export const test = base.extend({
  /** Pages for a local server that then stands for the catalogue, the covers and the map's tiles. */
  outsidePages: [null, { option: true }],

  worldOptions: [{}, { option: true }],

  async world({ outsidePages, worldOptions }, use) {
    const outside = outsidePages && (await openCatalogueServer(outsidePages));
    const env = outside && {
      CATALOGUE_URL: outside.url,
      CATALOGUE_RATE: '100',
      COVERS_URL: outside.url,
      MAP_TILE_URL: `${outside.url}/tiles/{z}/{x}/{y}.png`,
      MAP_TILE_CREDIT: '<i>Test tiles</i>',
    };
    const world = Object.assign(
      await openWorld({ now: Date.now(), env: { ...env }, ...worldOptions }),
      { outside },
    );
    await world.listen();
    await use(world);
    await world.close();
    outside?.close();
  },

  async newPhone({ browser, world }, use) {
    const faults = [];
    await use((options) => openPhone(browser, world, faults, options));
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(faults).toEqual([]);
  },
});

export { expect };
