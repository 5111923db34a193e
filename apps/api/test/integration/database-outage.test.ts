import { pino } from 'pino';
import { PostgresAnalyticsStore } from '../../src/modules/analytics/integrations/postgres/postgres-analytics-store';
import { buildGooglePlace } from '../support/google-fixtures';
import { searchPlaces, startTestApi } from '../support/test-api';
import { type DatabaseProxy, startDatabaseProxy } from './database-proxy';
import { createTestDatabase, type TestDatabase } from './test-database';

const EVENTS_URL = '/v1/analytics/events';
const EVENTS_BODY = { events: [{ name: 'app_opened' }] };

describe('database outage', () => {
  let database: TestDatabase;
  let proxy: DatabaseProxy;
  let analyticsStore: PostgresAnalyticsStore;

  beforeEach(async () => {
    database = await createTestDatabase();
    proxy = await startDatabaseProxy(database.url);
    analyticsStore = new PostgresAnalyticsStore(proxy.url, pino({ enabled: false }));
  });

  afterEach(async () => {
    proxy.close();
    await database.dropSchema();
  });

  it('starts and serves places', async () => {
    proxy.startOutage();
    const { http, google } = await startTestApi({ analyticsStore });
    google.setJsonResponse({ places: [buildGooglePlace()] });

    const places = await searchPlaces(http);

    expect(places).toHaveLength(1);
  });

  it('responds 503 to analytics events', async () => {
    const { http } = await startTestApi({ analyticsStore });
    proxy.startOutage();

    const response = await http.post(EVENTS_URL).send(EVENTS_BODY);

    expect(response.status).toBe(503);
    expect(response.body).toMatchObject({ error: { code: 'DATABASE_UNAVAILABLE' } });
  });

  it('counts events again when the database returns', async () => {
    const { http } = await startTestApi({ analyticsStore });
    await http.post(EVENTS_URL).send(EVENTS_BODY).expect(204);
    proxy.startOutage();
    await http.post(EVENTS_URL).send(EVENTS_BODY).expect(503);
    proxy.endOutage();

    const response = await http.post(EVENTS_URL).send(EVENTS_BODY);

    expect(response.status).toBe(204);
    expect(await database.readCounts()).toMatchObject([{ eventName: 'app_opened', count: 2 }]);
  });
});
