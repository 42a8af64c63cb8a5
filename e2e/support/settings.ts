import type { Page } from '@playwright/test';
import { MAX_FONT_SIZE, MIN_FONT_SIZE } from '../../src/domain/settings';

const THUMB_SIZE = 20;

/** Drags the slider of the Settings tab from its center to `fontSize`. */
export async function dragFontSize(page: Page, fontSize: number) {
  const slider = page.getByTestId('fontSizeSlider');
  await slider.hover();
  const { x, y, width, height } = (await slider.boundingBox())!;
  const fraction = (fontSize - MIN_FONT_SIZE) / (MAX_FONT_SIZE - MIN_FONT_SIZE);
  await page.mouse.down();
  await page.mouse.move(x + THUMB_SIZE / 2 + fraction * (width - THUMB_SIZE), y + height / 2, { steps: 5 });
  await page.mouse.up();
}
