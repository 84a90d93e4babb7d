import { joinFamily } from '../backend/tests/support/families.js';
import { FEW_PINS } from '../rules/crowding.js';
import { expect, test } from './support/fixtures.js';
import { inspect } from './support/inspect.js';

test('a crowded map shows dots, which open their family and gain badges as it zooms', async ({
  world,
  newPhone,
}) => {
  for (let n = 0; n <= FEW_PINS; n += 1)
    await joinFamily(world, {
      name: `Row ${n}`,
      north: 250 * (n % 6) - 625,
      east: 250 * Math.floor(n / 6) - 625,
    });
  const family = await joinFamily(world);
  const phone = await newPhone();
  const { page } = phone;
  await phone.signIn(family);
  await phone.sees('31 families within 2 km');
  const badges = page.getByRole('button', { name: /^Row/ });
  await badges.first().waitFor();
  const atFirst = await badges.count();
  expect(atFirst).toBeLessThan(FEW_PINS / 2);
  await inspect(phone, 'dark-map-crowded');

  // Any painted pixel of the dots' canvas that no badge covers.
  const dot = await page.locator('.area-map canvas').evaluate((canvas) => {
    const { data, width } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
    const { left, top } = canvas.getBoundingClientRect();
    for (let n = 0; n < data.length / 4; n += 1) {
      const at = [left + (n % width), top + Math.floor(n / width)];
      if (data[4 * n + 3] && document.elementFromPoint(...at) === canvas) return at;
    }
    return null;
  });
  await page.mouse.click(...dot);
  await expect(page.getByRole('heading', { name: /^Row/ })).toBeVisible();

  await phone.tap('Back');
  await expect(async () => {
    await phone.tap('Zoom in');
    expect(await badges.count()).toBeGreaterThan(FEW_PINS / 2);
  }).toPass();
});
