import { fileURLToPath } from 'node:url';
import { mkdir } from 'node:fs/promises';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';

const FOLDER = fileURLToPath(new URL('../screenshots', import.meta.url));
const LARGE = { width: 390, height: 844 };
const SMALL = { width: 320, height: 568 };
const GAP = 12;

const EVERY_VIEW = [LARGE, SMALL].flatMap((size) =>
  ['fr', 'bm', 'en'].map((language) => ({ size, language })),
);
/** VIEWS=fr390,bm320 narrows a run. */
const views = EVERY_VIEW.filter(
  ({ language, size }) => process.env.VIEWS?.includes(language + size.width) ?? true,
);

function findLayoutFaults() {
  const faults = [];
  const shown = (selector: string) =>
    [...document.querySelectorAll<HTMLElement>(selector)].filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden=true], .leaflet-container'),
    );
  const scrollsSideways = (element: HTMLElement | null): boolean =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));

  for (const control of shown(
    '[role=button], [role=radio], [role=checkbox], [role=switch], [role=link], input:not([type=file]), textarea',
  )) {
    if (Math.min(control.offsetWidth, control.offsetHeight) < 48)
      faults.push(`under 48: ${control.ariaLabel}`);
  }
  for (const text of shown('div[dir=auto], h1')) {
    const offScreen = text.getBoundingClientRect().right > innerWidth + 1 && !scrollsSideways(text);
    if (offScreen || text.scrollWidth > text.clientWidth + 1) faults.push(`cut off: ${text.textContent}`);

    const words = text.firstChild;
    if (!(words instanceof Text)) continue;
    for (const { index, 0: word } of words.data.matchAll(/[\p{L}\d]{2,24}/gu)) {
      const range = new Range();
      range.setStart(words, index);
      range.setEnd(words, index + word.length);
      if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1)
        faults.push(`broken word: ${word}`);
    }
  }
  return faults;
}

async function show(page: Page, { size, language }: (typeof views)[number]) {
  await page.setViewportSize(size);
  await page.evaluate((detail) => dispatchEvent(new CustomEvent('showlanguage', { detail })), language);
  await page.waitForTimeout(450);
}

/** Saves the screen in each language and size, side by side, and checks its access and layout. */
export async function captureScreen(page: Page, name: string) {
  const before = {
    size: page.viewportSize()!,
    language: await page.evaluate(() => document.documentElement.lang),
  };
  const pictures = [];
  let left = GAP;
  for (const view of views) {
    await show(page, view);
    pictures.push({ input: await page.screenshot(), left, top: GAP });
    left += view.size.width + GAP;
    expect
      .soft(await page.evaluate(findLayoutFaults), `${name}, ${view.language} at ${view.size.width}`)
      .toEqual([]);
  }
  await show(page, before);

  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21aa'])
    .analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect
    .soft(
      serious.flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)=".*?"/g, '')}`),
      ),
      name,
    )
    .toEqual([]);

  await mkdir(FOLDER, { recursive: true });
  const sheet = sharp({
    create: { width: left, height: LARGE.height + 2 * GAP, channels: 3, background: '#c5d5dd' },
  });
  await sheet.composite(pictures).toFile(`${FOLDER}/${name}.png`);
}
