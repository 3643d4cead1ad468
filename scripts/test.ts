/** Runs every test, and says what it had to leave out. */
import { spawnSync } from 'node:child_process';
import { findChromium } from '../apps/mobile/tests/e2e/support/chromium';

const NO_BROWSER = `
The browser tests, with the twelve acceptance checks, were left out: no Chrome or Chromium was found.
Install one (on Debian: apt-get install chromium), or set CHROMIUM_PATH to where it is.`;

const hasBrowser = findChromium() !== undefined;
const suites = ['test:unit', 'test:components', ...(hasBrowser ? ['test:e2e'] : [])];
const failed = suites.filter(
  (suite) => spawnSync(`npm run -s ${suite}`, { shell: true, stdio: 'inherit' }).status !== 0,
);

if (!hasBrowser) console.error(NO_BROWSER);
if (failed.length > 0) console.error(`\nFailed: ${failed.join(', ')}`);
if (failed.length > 0 || (!hasBrowser && process.env.CI === 'true')) process.exitCode = 1;
