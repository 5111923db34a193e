import { expect, test } from '@playwright/test';
import de from '../apps/mobile/src/i18n/locales/de.json';
import hi from '../apps/mobile/src/i18n/locales/hi.json';
import ja from '../apps/mobile/src/i18n/locales/ja.json';
import { findOverflowingTexts } from './support/findLayoutFaults';
import { openScreen, SCREENS } from './support/screens';

for (const [language, strings] of Object.entries({ de, hi, ja })) {
  test.describe(`${language} at 320 pt with doubled text`, () => {
    test.use({ locale: language, viewport: { width: 320, height: 2000 } });

    for (const screen of SCREENS) {
      test(`${screen.name} keeps every text inside its box`, async ({ page }, testInfo) => {
        await page.addInitScript(() => sessionStorage.setItem('dev.fontScale', '2'));

        await openScreen(page, screen, strings);
        await page.screenshot({ path: testInfo.outputPath(`${language} ${screen.name}.png`) });

        expect(await page.evaluate(findOverflowingTexts)).toEqual([]);
      });
    }
  });
}
