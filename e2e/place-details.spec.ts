import { expect, test } from '@playwright/test';
import { swipeElement } from './support/swipeElement';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: /^Forno da Sé/ }).click();
});

test('pages the carousel with a swipe', async ({ page }) => {
  await swipeElement(page.getByRole('button', { name: 'Open photo 1 of 4' }), { deltaX: -300 });

  await expect(page.getByText('2 / 4')).toBeVisible();
});

test('pages the gallery with its button', async ({ page }) => {
  await page.getByRole('button', { name: 'Open photo 1 of 4' }).click();

  await page.getByRole('button', { name: 'Next photo' }).click();

  await expect(page.getByText('2 / 4')).toBeVisible();
});

test('pages the gallery with a swipe', async ({ page }) => {
  await page.getByRole('button', { name: 'Open photo 1 of 4' }).click();
  await expect(page.getByRole('button', { name: 'Close gallery' })).toBeVisible();

  await swipeElement(page.locator('#root'), { deltaX: -300 });

  await expect(page.getByText('2 / 4')).toBeVisible();
});

test('closes the gallery with a vertical swipe', async ({ page }) => {
  await page.getByRole('button', { name: 'Open photo 1 of 4' }).click();
  await expect(page.getByRole('button', { name: 'Close gallery' })).toBeVisible();

  await swipeElement(page.locator('#root'), { deltaY: 400 });

  await expect(page.getByRole('heading', { name: 'Forno da Sé' })).toBeVisible();
});

test('expands a long review', async ({ page }) => {
  const review = page.getByText(/^Thin, blistered crust/);
  const collapsedHeight = await review.evaluate((element) => element.clientHeight);

  await page.getByRole('button', { name: 'Read more' }).first().click();

  expect(await review.evaluate((element) => element.clientHeight)).toBeGreaterThan(collapsedHeight);
});
