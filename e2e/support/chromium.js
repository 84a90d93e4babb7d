import fs from 'node:fs';
import { chromium } from '@playwright/test';
import { Launcher } from 'chrome-launcher';
import { aptInstall, canUseApt, run } from '../../scripts/run.js';

function installed() {
  try {
    return Launcher.getFirstInstallation();
  } catch (error) {
    // This is how the library says, on Linux, that it found none.
    if (error.code === 'ERR_LAUNCHER_PATH_NOT_SET') return undefined;
    throw error;
  }
}

const find = () =>
  [installed(), chromium.executablePath()].find((file) => file && fs.existsSync(file));

/** Finds Chrome or Chromium, or installs it. If that fails, so do the tests. */
export function chromiumPath() {
  if (find()) return find();
  console.log('Installing Chromium for the browser tests. To use your own, set CHROME_PATH.');
  if (canUseApt()) aptInstall('chromium');
  else run('npx playwright install chromium');
  return find();
}

export const launchOptions = () => ({
  executablePath: (process.env.CHROME_PATH ||= chromiumPath()),
  args: ['--disable-quic'],
});
