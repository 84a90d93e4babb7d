import { succeeded } from '../backend/tests/support/families.js';
import { recordedReleases, recordingOf } from '../backend/tests/support/releases.js';
import { expect, test } from './support/fixtures.js';
import { controlSignal } from './support/signal.js';

for (const release of recordedReleases()) {
  const record = recordingOf(release, false);

  test.describe(release, () => {
    test.use({ worldOptions: record.worldOptions });

    test('a phone keeps its sign-in, saved map, PIN and unsent scan', async ({
      world,
      newPhone,
    }) => {
      const localStorage = Object.entries(record.phone.items).map(([name, value]) => ({
        name,
        value,
      }));
      const phone = await newPhone({
        storageState: { cookies: [], origins: [{ origin: world.url, localStorage }] },
      });
      const signal = await controlSignal(phone);
      await signal.lose();
      await phone.openApp();
      await phone.sees('2 families within 2 km');
      await phone.goTo('Family');
      await phone.tap('Enter PIN');
      await phone.pressPin(record.phone.pin);
      await phone.sees('Bear');
      await phone.goTo('Requests');
      await phone.goTo('Outgoing');
      await phone.sees('Waiting to send');

      signal.regain();
      await phone.page.reload();
      const token = record.families[0].accessToken;
      await expect
        .poll(() => succeeded(world.call('GET', `/loans/${record.loanId}`, { token })))
        .toMatchObject({ state: 'handedOver' });
    });
  });
}
