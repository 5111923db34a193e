import { pressButton, setAppState, setSwitch, submitText } from '../../../../test/actions';
import { buildInvite, buildPlace, TOKYO } from '../../../../test/factories';
import { renderApp } from '../../../../test/renderApp';

const place = buildPlace();

it.each([
  ['/place/place-1', 'Save', ['app_opened', 'place_saved', 'place_viewed']],
  ['/trip/new', 'Create trip', ['app_opened', 'trip_created']],
  ['/invite/invite-1', 'Send', ['app_opened', 'invite_sent']],
  ['/paywall', 'Start 3-day free trial', ['app_opened', 'paywall_viewed', 'purchase_completed']],
])('opening %s and pressing "%s" tracks %j', async (url, buttonName, expectedEvents) => {
  const { services } = await renderApp({
    url,
    places: [place],
    invites: [buildInvite(place)],
    settings: { simulatedLocation: TOKYO },
  });

  await pressButton(buttonName);

  expect(services.analytics.trackEvent.mock.calls.flat().sort()).toEqual(expectedEvents);
});

it('tracks a search without its text', async () => {
  const { services } = await renderApp({ url: '/search' });

  await submitText('Search by name', 'pizza');

  expect(services.analytics.trackEvent).toHaveBeenLastCalledWith('search_submitted');
});

it('disables analytics at the opt-out', async () => {
  const { services } = await renderApp({ url: '/settings' });

  await setSwitch('Share anonymous usage', false);

  expect(services.analytics.setEnabled).toHaveBeenLastCalledWith(false);
});

it('never enables analytics for a user who has opted out', async () => {
  const { services } = await renderApp({ settings: { analyticsOptOut: true } });

  expect(services.analytics.setEnabled.mock.calls).toEqual([[false]]);
});

it('flushes the queue when the app moves to the background', async () => {
  const { services } = await renderApp();

  await setAppState('background');

  expect(services.analytics.flushEvents).toHaveBeenCalledTimes(1);
});
