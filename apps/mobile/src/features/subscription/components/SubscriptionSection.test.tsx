import { screen } from '@testing-library/react-native';
import { FAKE_SUBSCRIPTION_KEY } from '../../../../dev/fakes/createFakeBilling';
import {
  flushPendingWork,
  pressButton,
  pressControl,
  returnToForeground,
} from '../../../../test/actions';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { getOpenedUrls } from '../../../../test/queries';
import { renderApp } from '../../../../test/renderApp';

const options = { url: '/settings', isPremium: true };

it("opens the store's page with Manage", async () => {
  const { services } = await renderApp(options);

  await pressControl('link', 'Manage subscription');

  expect(getOpenedUrls()).toEqual([services.billing.managementUrl]);
});

it('shows when a cancelled subscription ends', async () => {
  const { services } = await renderApp(options);

  void services.billing.cancelSubscription();
  await flushPendingWork();

  expect(screen.getByText('Ends on 1 Jan 2028')).toBeVisible();
});

it('returns to the free tier when the subscription expires', async () => {
  const { services } = await renderApp(options);

  void services.billing.expireSubscription();
  await flushPendingWork();

  expect(screen.getByText('Free plan')).toBeVisible();
});

it('asks the store again on foreground', async () => {
  const { services } = await renderApp(options);

  services.storage.values.delete(FAKE_SUBSCRIPTION_KEY);
  await returnToForeground();

  expect(screen.getByText('Free plan')).toBeVisible();
});

it('keeps the last entitlement and says so when the store is unreachable', async () => {
  const services = createFakeServices();
  jest
    .spyOn(services.billing, 'getEntitlement')
    .mockRejectedValue(new Error('The store is unreachable'));

  await renderApp({ ...options, services });

  expect(screen.getByText('Premium Yearly')).toBeVisible();
  expect(services.screenReader.announceMessage).toHaveBeenCalledWith(
    "Couldn't check your subscription.",
  );
});

it('clears a failed check on Retry', async () => {
  const services = createFakeServices();
  jest
    .spyOn(services.billing, 'getEntitlement')
    .mockRejectedValueOnce(new Error('The store is unreachable'));
  await renderApp({ url: '/settings', services });

  await pressButton('Retry');

  expect(screen.queryByText("Couldn't check your subscription.")).toBeNull();
});

it('reports a restore that cannot reach the store', async () => {
  const { services } = await renderApp(options);
  jest
    .spyOn(services.billing, 'restorePurchases')
    .mockRejectedValue(new Error('The store is unreachable'));

  await pressButton('Restore purchases');

  expect(screen.getByText("Couldn't reach the store.")).toBeVisible();
});
