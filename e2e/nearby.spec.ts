import { expect, test } from '@playwright/test';
import { seedStorage } from './support/seedStorage';

test.beforeEach(async ({ page }) => {
  await seedStorage(page, 'empty');
});

test('lists the places of a simulated city', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: /^Café Amêndoa/ })).toBeVisible();

  await page.getByRole('button', { name: /Set location/ }).click();
  await page.getByRole('textbox').fill('Tokyo');
  await page.getByRole('button', { name: /^Tokyo,.*Japan/ }).click();

  await expect(page.getByRole('button', { name: 'Tokyo, Set location' })).toBeVisible();
  await expect(page.getByRole('button', { name: /~\d+\smin/ }).first()).toBeVisible();
});

test('requests photos only for the rows on or near the screen', async ({ page }) => {
  const photoUrls = new Set<string>();
  await page.route('**/v1/photos?*', async (route) => {
    photoUrls.add(route.request().url());
    await route.continue();
  });

  await page.goto('/');
  await expect(page.getByText('31 places')).toBeVisible();
  await expect.poll(() => photoUrls.size).toBeGreaterThan(1);
  // The list mounts its rows over several frames.
  await page.waitForTimeout(1000);

  expect(photoUrls.size).toBeLessThan(10);
});
