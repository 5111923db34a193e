import { FakeAnalyticsStore } from '../dev/analytics/fake-analytics-store';
import { startTestApi } from './support/test-api';

describe('POST /v1/analytics/events', () => {
  it('counts the events by name under the UTC date', async () => {
    const analyticsStore = new FakeAnalyticsStore();
    const { http } = await startTestApi({ analyticsStore });
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-02-08T23:30:00Z'));
    const events = [{ name: 'place_viewed' }, { name: 'app_opened' }, { name: 'place_viewed' }];

    const response = await http.post('/v1/analytics/events').send({ events });

    expect(response.status).toBe(204);
    expect(analyticsStore.totals).toEqual([
      { date: '2027-02-08', eventName: 'app_opened', count: 1 },
      { date: '2027-02-08', eventName: 'place_viewed', count: 2 },
    ]);
  });

  it.each([
    ['an unknown event name', { events: [{ name: 'app_opened' }, { name: 'screen_viewed' }] }],
    ['an event property', { events: [{ name: 'place_viewed', placeId: 'place-1' }] }],
    ['an identifier', { events: [{ name: 'app_opened' }], deviceId: 'device-1' }],
    ['no events', { events: [] }],
    ['101 events', { events: Array.from({ length: 101 }, () => ({ name: 'app_opened' })) }],
    ['no body', undefined],
  ])('rejects a request with %s', async (_description, body) => {
    const analyticsStore = new FakeAnalyticsStore();
    const { http } = await startTestApi({ analyticsStore });

    const response = await http.post('/v1/analytics/events').send(body);

    expect(response.status).toBe(400);
    expect(analyticsStore.totals).toEqual([]);
  });
});
