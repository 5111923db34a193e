import { expect, test } from '@playwright/test';
import { seedStorage } from './support/seedStorage';
import { swipeElement } from './support/swipeElement';

test('removes a place with a swipe and restores it with Undo', async ({ page }) => {
  await seedStorage(page, 'free');
  await page.goto('/saved');
  const row = page.getByRole('button', { name: /^Café Amêndoa/ });

  await swipeElement(row, { deltaX: -300 });
  await expect(page.getByText('1/10')).toBeVisible();
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(row).toBeInViewport({ ratio: 1 });
});
