import type { Locator } from '@playwright/test';

// The steps are small, so that the gesture has a velocity by the time it activates.
const STEP_COUNT = 100;

/** Swipes through the element's centre with touch events; a mouse drag would also click it. */
export async function swipeElement(locator: Locator, { deltaX = 0, deltaY = 0 }): Promise<void> {
  const page = locator.page();
  const center = await locator.evaluate((element) => {
    const { left, top, width, height } = element.getBoundingClientRect();
    return { x: left + width / 2, y: top + height / 2 };
  });

  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step++) {
    const offset = step / STEP_COUNT - 0.5;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: center.x + deltaX * offset, y: center.y + deltaY * offset }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
