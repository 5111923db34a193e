import { expect, type Page, test } from '@playwright/test';
import axeCore from 'axe-core';
import strings from '../apps/mobile/src/i18n/locales/en.json';
import { findSmallTargets } from './support/findLayoutFaults';
import { openScreen, SCREENS } from './support/screens';

declare const axe: typeof axeCore;

async function findAxeViolations(page: Page): Promise<string[]> {
  await page.addScriptTag({ content: axeCore.source });
  const { violations } = await page.evaluate(() =>
    axe.run('#root', { runOnly: ['wcag2a', 'wcag2aa'] }),
  );
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`${colorScheme} theme`, () => {
    test.use({ colorScheme });

    for (const screen of SCREENS) {
      test(`${screen.name} has no axe violation and no target under 44 pt`, async ({ page }) => {
        await openScreen(page, screen, strings);

        expect.soft(await findAxeViolations(page)).toEqual([]);
        expect(await page.evaluate(findSmallTargets)).toEqual([]);
      });
    }
  });
}
