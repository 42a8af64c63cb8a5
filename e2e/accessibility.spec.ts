import { expect } from '@playwright/test';
import { en } from '../src/i18n/en';
import { SCENARIOS } from './scenarios';
import { findLayoutFaults } from './support/findLayoutFaults';
import { test, waitForPaint } from './support/preview';

test.use({ viewport: { width: 320, height: 568 } });

for (const [scenarioName, runScenario] of Object.entries(SCENARIOS)) {
  test(`${scenarioName} has labeled 48 dp controls and no horizontal overflow`, ({ page }) =>
    runScenario({
      page,
      messages: en,
      captureState: async stateName => {
        await waitForPaint(page);
        expect.soft(await page.evaluate(findLayoutFaults), stateName).toEqual([]);
      },
    }));
}
