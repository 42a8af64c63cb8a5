import { expect } from '@playwright/test';
import { getButton, setDatabaseMode } from '../support/preview';
import type { ScenarioContext } from './scenario';

/** Opens a screen on a failing database and retries on a slow one. The screen's content loads afterwards. */
export async function captureErrorAndLoading(
  { page, messages, captureState }: ScenarioContext,
  openScreen: () => Promise<void>,
) {
  const retryButton = getButton(page, messages.common.retry);
  await setDatabaseMode(page, 'failing');
  await openScreen();
  await expect(retryButton).toBeVisible();
  await captureState('error');

  await setDatabaseMode(page, 'slow');
  await retryButton.click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureState('loading');
  await setDatabaseMode(page, 'normal');
}
