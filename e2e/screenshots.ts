import { getMessages } from '../src/i18n/getMessages';
import { SCENARIOS } from './scenarios';
import { test, waitForPaint } from './support/preview';

const VARIANTS = [
  { width: 320, height: 568, locale: 'en' },
  { width: 390, height: 844, locale: 'en' },
  { width: 390, height: 844, locale: 'zh' },
  { width: 844, height: 390, locale: 'en' },
  { width: 834, height: 1194, locale: 'en' },
  { width: 1194, height: 834, locale: 'en' },
];

for (const { width, height, locale } of VARIANTS) {
  const variantName = `${width}x${height}-${locale}`;

  test.describe(variantName, () => {
    test.use({ viewport: { width, height }, locale, deviceScaleFactor: 2 });

    for (const [scenarioName, runScenario] of Object.entries(SCENARIOS)) {
      test(scenarioName, ({ page }) =>
        runScenario({
          page,
          messages: getMessages('system', locale),
          captureState: async stateName => {
            await waitForPaint(page);
            await page.screenshot({ path: `screenshots/${variantName}/${scenarioName}-${stateName}.png` });
          },
        }),
      );
    }
  });
}
