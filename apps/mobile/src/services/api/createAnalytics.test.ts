import type { AnalyticsRequest } from '@hereabouts/shared/contract';
import { createFakeHttpClient, type FakeResponse } from '../../../test/fakes/createFakeHttpClient';
import type { Analytics } from '../interfaces/Analytics';
import { createAnalytics } from './createAnalytics';

function createEnabledAnalytics(firstResponse: FakeResponse = { status: 204 }): {
  analytics: Analytics;
  getBodies: () => AnalyticsRequest[];
} {
  jest.useFakeTimers();
  const { httpClient, requests } = createFakeHttpClient(firstResponse, { status: 204 });
  const analytics = createAnalytics(httpClient);
  analytics.setEnabled(true);
  return {
    analytics,
    getBodies: () => requests.map(({ data = '' }) => JSON.parse(data) as AnalyticsRequest),
  };
}

it('sends the event names, and nothing else, in one batch', async () => {
  const { analytics, getBodies } = createEnabledAnalytics();

  analytics.trackEvent('app_opened');
  analytics.trackEvent('place_viewed');
  await jest.runAllTimersAsync();

  expect(getBodies()).toEqual([{ events: [{ name: 'app_opened' }, { name: 'place_viewed' }] }]);
});

it('sends neither queued nor new events after the opt-out', async () => {
  const { analytics, getBodies } = createEnabledAnalytics();
  analytics.trackEvent('app_opened');

  analytics.setEnabled(false);
  analytics.trackEvent('place_viewed');
  analytics.setEnabled(true);
  await jest.runAllTimersAsync();

  expect(getBodies()).toEqual([]);
});

it('sends a failed batch again with the next one', async () => {
  const { analytics, getBodies } = createEnabledAnalytics({ status: 503 });
  analytics.trackEvent('app_opened');
  await jest.runAllTimersAsync();

  analytics.trackEvent('place_viewed');
  await jest.runAllTimersAsync();

  expect(getBodies()[1]).toEqual({ events: [{ name: 'app_opened' }, { name: 'place_viewed' }] });
});

it("limits a batch to the API's 100 events", async () => {
  const { analytics, getBodies } = createEnabledAnalytics();

  Array.from({ length: 150 }).forEach(() => analytics.trackEvent('place_viewed'));
  await jest.runAllTimersAsync();

  expect(getBodies()[0]?.events).toHaveLength(100);
});
