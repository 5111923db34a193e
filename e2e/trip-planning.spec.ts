import { expect, type Page, test } from '@playwright/test';
import { seedStorage } from './support/seedStorage';

async function createTokyoTrip(page: Page): Promise<void> {
  await seedStorage(page, 'empty');
  await page.clock.setSystemTime('2027-02-08T19:00:00Z');
  await page.goto('/trips');
  await page.getByRole('button', { name: 'New trip' }).click();
  await page.getByRole('textbox', { name: 'Destination' }).fill(' tokio');
  await page.getByRole('button', { name: /^Tokyo,.*Japan/ }).click();
  await page.getByRole('button', { name: /^Start date/ }).click();
  await page.getByRole('textbox', { name: 'Start date' }).fill('2027-04-05');
  await page.getByRole('button', { name: /^End date/ }).click();
  await page.getByRole('textbox', { name: 'End date' }).fill('2027-04-08');
  await page.getByRole('button', { name: 'Create trip' }).click();
}

/** Returns the plan's headings and visits from top to bottom. */
async function readPlan(page: Page): Promise<string[]> {
  const rows = page
    .getByRole('heading', { name: /Apr/ })
    .or(page.getByRole('button', { name: /^Menya Aozora/ }));
  return rows.evaluateAll((elements) =>
    elements
      .sort(
        (first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top,
      )
      .map((element) => element.ariaLabel ?? element.textContent),
  );
}

test.describe('on a device in Europe/Berlin', () => {
  test.use({ timezoneId: 'Europe/Berlin' });

  test('resolves a closed-day conflict and keeps the plan after a reload', async ({ page }) => {
    const expectedPlan = [
      'Mon 5 Apr',
      'Tue 6 Apr',
      'Menya Aozora, 11:00–15:00, 17:30–22:00',
      'Wed 7 Apr',
      'Thu 8 Apr',
    ];
    await createTokyoTrip(page);
    await page.getByRole('button', { name: 'Save to trip, Menya Aozora' }).click();
    await page.getByRole('radio', { name: /^My plan/ }).click();
    await page.getByRole('button', { name: 'Choose days, Menya Aozora' }).click();
    await page.getByRole('checkbox', { name: 'Mon 5 Apr, Closed' }).click();
    await page.getByRole('button', { name: 'Done' }).click();

    await page.getByRole('button', { name: 'Move to Tue 6 Apr' }).click();
    await expect.poll(() => readPlan(page)).toEqual(expectedPlan);
    await page.reload();
    await page.getByRole('radio', { name: /^My plan/ }).click();

    await expect.poll(() => readPlan(page)).toEqual(expectedPlan);
  });
});

for (const timezoneId of ['America/Sao_Paulo', 'Pacific/Auckland']) {
  test.describe(`on a device in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('shows a trip of 5-8 April as Monday to Thursday', async ({ page }) => {
      await createTokyoTrip(page);

      await expect(page.getByRole('button', { name: /^Menya Aozora/ })).toHaveAccessibleName(
        /Mon 5: Closed, Tue 6: Open, Wed 7: Open, Thu 8: Open$/,
      );
    });
  });
}
