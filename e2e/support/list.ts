import type { Page } from '@playwright/test';
import { waitForPaint } from './preview';

/** The titles of the cards whose Copy button is inside the window, in reading order. */
export function getVisibleTitles(page: Page) {
  return page.locator('[aria-label^="Copy: "]').evaluateAll(buttons =>
    buttons
      .map(button => ({ title: button.ariaLabel!.replace('Copy: ', ''), bounds: button.getBoundingClientRect() }))
      .filter(({ bounds }) => bounds.top >= 0 && bounds.top < innerHeight)
      .sort((first, second) => first.bounds.top - second.bounds.top || first.bounds.left - second.bounds.left)
      .map(({ title }) => title),
  );
}

export async function scrollList(page: Page, distance: number) {
  await page.mouse.move(100, 200);
  await page.mouse.wheel(0, distance);
  await waitForPaint(page);
}
