import AxeBuilder from '@axe-core/playwright';
import { TOUCH_TARGET } from '@bookbox/design';
import { expect, type Page } from '@playwright/test';

const RULES = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Names that say what is shown in fuller words: "OCT ’26" as "October 2026", and a tab's count. */
const SPELLED_OUT = /aria-label="([A-Z][a-z]+ \d{4}: |Decisions, \d+ undecided)/;

async function axeFaults(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], runOnly: RULES })
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes
      .filter(({ html }) => id !== 'label-content-name-mismatch' || !SPELLED_OUT.test(html))
      .map(({ html }) => `${id}: ${html.replace(/ class="[^"]*"/g, '')}`),
  );
}

/** Controls too small for a thumb, and whatever sticks out at the side or is cut off there. */
function layoutFaults(page: Page): Promise<string[]> {
  return page.evaluate((least) => {
    const roles = ['button', 'link', 'tab', 'checkbox', 'radio', 'switch', 'slider'];
    const controls = `a, button, input, textarea, ${roles.map((role) => `[role=${role}]`)}`;
    const scrollsSideways = (element: Element | null): boolean =>
      !!element &&
      (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
        scrollsSideways(element.parentElement));

    const faults: string[] = [];
    for (const element of document.querySelectorAll<HTMLElement>(`${controls}, [dir=auto]`)) {
      if (!element.checkVisibility({ visibilityProperty: true })) continue;
      if (element.closest('[aria-hidden=true]')) continue;
      const { left, right, width, height } = element.getBoundingClientRect();
      const name = element.ariaLabel ?? element.textContent;
      if (element.matches(controls) && Math.min(width, height) < least - 0.5) {
        faults.push(`${width} by ${height} points: ${name}`);
      }
      if ((left < -1 || right > innerWidth + 1) && !scrollsSideways(element)) {
        faults.push(`off the side: ${name}`);
      }
    }
    return faults;
  }, TOUCH_TARGET);
}

/** Plays a phone's larger text: type and line height grow, and nothing else does. */
function enlargeText(page: Page, scale: number): Promise<void> {
  return page.evaluate((scale) => {
    for (const { style } of [...document.styleSheets].flatMap(({ cssRules }) => [...cssRules])) {
      for (const property of ['fontSize', 'lineHeight']) {
        if (style?.[property].endsWith('px')) {
          style[property] = `${parseFloat(style[property]) * scale}px`;
        }
      }
    }
  }, scale);
}

const softly = expect.configure({ soft: true, timeout: 5000 });

/** Checks what the page shows now: light and wide, dark and narrow, and with large text. */
export async function audit(page: Page, name: string) {
  for (const [colorScheme, width] of [
    ['light', 820],
    ['dark', 360],
  ] as const) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height: 1200 });
    await softly.poll(() => layoutFaults(page), `${name} at ${width}`).toEqual([]);
    softly(await axeFaults(page), `${name}, ${colorScheme}`).toEqual([]);
  }
  await enlargeText(page, 1.5);
  await softly.poll(() => layoutFaults(page), `${name}, large text`).toEqual([]);
  await enlargeText(page, 1 / 1.5);
}

/** Lists each call to a host other than `server`, and lets none of them out. */
export async function catchOtherHosts(page: Page, server: string): Promise<string[]> {
  const calls: string[] = [];
  await page.context().route(
    ({ origin }) => origin !== server,
    (route) => {
      calls.push(route.request().url());
      return route.abort();
    },
  );
  page.on('websocket', (socket) => calls.push(socket.url()));
  // The page's security policy would stop most such calls before they became requests.
  await page.exposeFunction('noteBlocked', (url: string) => calls.push(url));
  await page.addInitScript(`addEventListener('securitypolicyviolation', ({ blockedURI }) => {
    if (/^(http|ws)/.test(blockedURI)) noteBlocked(blockedURI);
  })`);
  return calls;
}
