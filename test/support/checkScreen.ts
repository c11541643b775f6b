import { expect, type Page } from '@playwright/test';
import axeCore from 'axe-core';
import { scratch } from '../../dev/launcher/paths';

declare const axe: typeof axeCore;

const SIZES = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];

/** Waits until the page stops changing, since a half-faded card fails a contrast check. */
export function settled(page: Page) {
  return page.evaluate(async () => {
    await document.fonts.ready;
    for (let tries = 0, last = ''; tries < 20 && last !== document.body.innerHTML; tries++) {
      last = document.body.innerHTML;
      await new Promise((resolve) => setTimeout(() => requestAnimationFrame(resolve), 80));
    }
  });
}

function violations(page: Page) {
  return page.evaluate(async () => {
    const results = await axe.run({
      runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
      resultTypes: ['violations'],
      preload: false,
    });
    return results.violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.failureSummary}\n${node.html}`),
    );
  });
}

/**
 * Fails on any WCAG 2.2 AA violation, in light or dark. With UNDERSTUDY_SCREENSHOTS set, it also saves
 * `.local/screens/<name>-<theme>-<width>.png`.
 */
export async function checkScreen(page: Page, name: string) {
  const viewport = page.viewportSize()!;
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axeCore.source);

  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    if (process.env.UNDERSTUDY_SCREENSHOTS) {
      for (const size of SIZES) {
        await page.setViewportSize(size);
        await settled(page);
        await page.screenshot({ path: scratch('screens', `${name}-${colorScheme}-${size.width}.png`) });
      }
      await page.setViewportSize(viewport);
    }
    await settled(page);
    expect.soft(await violations(page), `accessibility of ${name}, ${colorScheme}`).toEqual([]);
  }
}
