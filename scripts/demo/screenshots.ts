/** Takes the README's pictures from the demo, on a fixed day, so that only the app changes them. */
import { chromium, type Page } from '@playwright/test';
import { mkdirSync } from 'node:fs';
import sharp from 'sharp';
import { findChromium } from '../../apps/mobile/tests/e2e/support/chromium';
import { signInContext } from '../../apps/mobile/tests/e2e/support/devices';
import { createTestServer } from '../../apps/server/tests/support';
import { fillDemo } from './fill';

const FOLDER = 'docs/images';
const NOW = '2027-05-12T09:00:00Z';
const ZONE = 'Europe/London';
const PHONE = { width: 390, height: 844 };
const SCALE = 1.5;
const GAP = 30;

const STRIPS = {
  dark: ['decisions', 'subscriptions/moth', 'subscriptions/kraken/skip/2027-05', 'library'],
  light: ['dashboard', 'calendar', 'spending', 'copies/copy-0/3d'],
} as const;

const [WIDTH, HEIGHT] = [PHONE.width * SCALE, PHONE.height * SCALE];

function outline(paint: string): Buffer {
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <rect x="1" y="1" width="${WIDTH - 2}" height="${HEIGHT - 2}" rx="30" ${paint}/></svg>`);
}

async function photograph(page: Page, address: string): Promise<Buffer> {
  await page.goto(address);
  await page.getByRole('main').last().waitFor();
  // Photos and the 3D scene arrive after the screen, and give no sign when they have.
  await page.waitForTimeout(4000);
  return sharp(await page.screenshot())
    .composite([
      { input: outline(''), blend: 'dest-in' },
      { input: outline('fill="none" stroke="#77777f" stroke-width="2"') },
    ])
    .toBuffer();
}

const server = createTestServer({ now: NOW });
const browser = await chromium.launch({ executablePath: findChromium() });
try {
  const url = await server.listen();
  const user = await server.signIn('demo@example.com');
  await fillDemo(server.services, user.id, ZONE);
  const context = await browser.newContext({
    viewport: PHONE,
    deviceScaleFactor: SCALE,
    timezoneId: ZONE,
    serviceWorkers: 'block',
  });
  await context.clock.install({ time: NOW });
  // A headless browser denies notifications, which the Dashboard would warn about.
  await context.addInitScript(
    `Object.defineProperty(Notification, 'permission', { value: 'default' })`,
  );
  await signInContext(context, url, user);
  const page = await context.newPage();
  mkdirSync(FOLDER, { recursive: true });

  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    const phones = [];
    for (const path of STRIPS[colorScheme])
      phones.push(await photograph(page, `${url}/app/${path}`));
    const file = `${FOLDER}/${colorScheme}.png`;
    const join = { across: phones.length, shim: GAP, background: '#0000' };
    const { size } = await sharp(phones, { join })
      .png({ palette: true, effort: 10, dither: 0.6 })
      .toFile(file);
    console.log(`${file}: ${Math.round(size / 1000)} kB`);
  }
} finally {
  await browser.close();
  await server.close();
}
