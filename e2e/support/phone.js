import { expect } from '@playwright/test';
import { barcodePicture, installCanvasCamera } from './camera.js';

/** What a parent does with one page, by the names that a screen reader would give. */
export function handsOn(page, world) {
  const phone = {
    page,
    button: (name) => page.getByRole('button', { name, exact: true }),
    field: (name) => page.getByRole('textbox', { name, exact: true }),
    text: (text) => page.getByText(text).filter({ visible: true }).first(),
    tap: (name) => phone.button(name).click(),
    open: (name) => page.getByRole('button', { name }).click(),
    choose: (name) => page.getByRole('radio', { name, exact: true }).click(),
    goTo: (name) => page.getByRole('tab', { name }).click(),
    sees: (text) => expect(phone.text(text)).toBeVisible(),
    isOn: (name) => expect(page.getByRole('heading', { name, exact: true })).toBeVisible(),
    holdUpPicture: (src) => page.evaluate((picture) => window.holdUp(picture), src),
    holdUp: async (code, kind) => phone.holdUpPicture(await barcodePicture(code, kind)),
    openApp: (path = '') => page.goto(`${world.url}/app/${path}`),

    async enterKey(key) {
      await phone.field('Family key').fill(key);
      await phone.tap('Submit');
    },

    async pressPin(pin) {
      for (const digit of pin) await phone.tap(digit);
    },

    /** Answers the question that a phone asks when it first reaches the Map. */
    async choosePin(pin) {
      await (pin ? phone.pressPin(pin + pin) : phone.tap('Only adults use this phone'));
      await expect(page.getByRole('dialog')).toBeHidden();
    },

    async signIn({ key }, pin) {
      await phone.openApp();
      await phone.enterKey(key);
      await phone.choosePin(pin);
      await phone.isOn('Books nearby');
    },

    async verifyEmail(email) {
      await phone.field('Your e-mail address').fill(email);
      await phone.tap('Send me a code');
      await phone.field('6-digit code').waitFor();
      await phone.field('6-digit code').fill(world.mailbox.codeFor(email));
      await phone.tap('Continue');
    },

    async register(email, name) {
      await phone.verifyEmail(email);
      await phone.field('Family name that neighbours see').fill(name);
      await page.getByRole('checkbox').check();
      await phone.tap('Make my family key');
      return page.locator('#family-key').textContent();
    },

    async addChild(nickname) {
      await phone.tap('Add a child');
      await phone.field('First name or nickname').fill(nickname);
      await phone.choose('6–8');
      await phone.tap('Save child');
      await expect(page.getByRole('radio', { name: nickname })).toBeChecked();
    },
  };
  return phone;
}

/** A browser context of its own. Outside requests, crashes and policy breaches go to `faults`. */
export async function openPhone(browser, world, faults, { at, cameraRefused, ...options } = {}) {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    colorScheme: 'dark',
    ...(at && {
      geolocation: { latitude: at.lat, longitude: at.lng },
      permissions: ['geolocation'],
    }),
    ...options,
  });
  await context.route(
    (url) => url.origin !== world.url && !url.href.startsWith(`${world.outside?.url}/tiles/`),
    (route) => {
      faults.push(`outside request: ${route.request().url()}`);
      return route.abort();
    },
  );
  context.on('weberror', (crash) => faults.push(`${crash.error()} ${crash.error().stack}`));
  context.on(
    'console',
    (line) => /Content.Security.Policy/i.test(line.text()) && faults.push(line.text()),
  );
  await context.addInitScript(installCanvasCamera, { isRefused: cameraRefused });
  return { context, ...handsOn(await context.newPage(), world) };
}
