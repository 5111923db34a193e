import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  pressButton,
  pressControl,
  returnToForeground,
} from '../../../../test/actions';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { renderApp } from '../../../../test/renderApp';

const url = '/paywall';
const ACTIVE_MESSAGE = /^Premium is active/;

it("shows both tiers with the store's prices", async () => {
  await renderApp({ url });

  expect(screen.getByRole('radio', { name: '€2.99 per month, Premium Monthly' })).toBeVisible();
  expect(screen.getByRole('radio', { name: '€19.99 per year, Premium Yearly' })).toBeVisible();
});

it('states the charge after the trial for the selected tier', async () => {
  await renderApp({ url });

  await pressControl('radio', /per year/);

  expect(
    screen.getByText(/^Free for 3 days, then €19.99 per year. Renews automatically/),
  ).toBeVisible();
});

it('starts a trial', async () => {
  const app = await renderApp({ url });

  await pressButton('Start 3-day free trial');
  await app.restartApp('/settings');

  expect(screen.getByText('Premium free trial')).toBeVisible();
  expect(screen.getByText('Renews on 11 Feb 2027')).toBeVisible();
});

it('sells a subscription without trial wording to a user who had the trial', async () => {
  const app = await renderApp({ url, isPremium: true, now: '2029-01-01T12:00Z' });

  await pressButton('Subscribe');

  expect(app.stores.entitlement.getState().entitlement?.tier).toBe('monthly');
});

it('stays silent when the user cancels the purchase', async () => {
  const { services } = await renderApp({ url });
  services.billing.setNextPurchaseOutcome('cancelled');

  await pressButton('Start 3-day free trial');

  expect(services.screenReader.announceMessage).not.toHaveBeenCalled();
  expect(screen.getByRole('button', { name: 'Start 3-day free trial' })).toBeEnabled();
});

it.each([
  ['pending', /^Your purchase is waiting/],
  ['refused', /^The purchase didn't go through/],
] as const)('explains a %s purchase and grants nothing', async (outcome, expectedMessage) => {
  const { services, stores } = await renderApp({ url });
  services.billing.setNextPurchaseOutcome(outcome);

  await pressButton('Start 3-day free trial');

  expect(screen.getByText(expectedMessage)).toBeVisible();
  expect(stores.entitlement.getState().entitlement?.tier).toBe('free');
});

it('ignores a refresh that started before the purchase and answers after it', async () => {
  const { services } = await renderApp({ url });
  const freeEntitlement = {
    tier: 'free',
    expiresAt: null,
    willRenew: false,
    lastCheckedAt: '2027-02-08T12:00Z',
  } as const;
  jest
    .spyOn(services.billing, 'getEntitlement')
    .mockReturnValueOnce(
      new Promise((resolve) => setTimeout(() => resolve(freeEntitlement), 3000)),
    );
  await returnToForeground();

  await pressButton('Start 3-day free trial');
  await advanceTime(3000);

  expect(screen.getByText(ACTIVE_MESSAGE)).toBeVisible();
});

it('restores a subscription', async () => {
  const { services } = await renderApp({ url });
  jest.spyOn(services.billing, 'restorePurchases').mockResolvedValue({
    tier: 'yearly',
    expiresAt: null,
    willRenew: true,
    lastCheckedAt: '2027-02-08T12:00Z',
  });

  await pressButton('Restore purchases');

  expect(screen.getByText(ACTIVE_MESSAGE)).toBeVisible();
});

it('says so when there is nothing to restore', async () => {
  await renderApp({ url });

  await pressButton('Restore purchases');

  expect(screen.getByText('No active subscription was found.')).toBeVisible();
});

describe('without prices', () => {
  beforeEach(async () => {
    const services = createFakeServices();
    jest
      .spyOn(services.billing, 'getProducts')
      .mockRejectedValueOnce(new Error('The store is unreachable'));
    await renderApp({ url, services });
  });

  it('loads them on Retry', async () => {
    await pressButton('Retry');

    expect(screen.getByText('€2.99 per month')).toBeVisible();
  });

  it('still closes', async () => {
    await pressButton('Close');

    expect(screen.getByText('Within 10 minutes')).toBeVisible();
  });
});
