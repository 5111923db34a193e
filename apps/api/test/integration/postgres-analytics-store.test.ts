import { pino } from 'pino';
import type { DailyEventCount } from '../../src/modules/analytics/analytics-store';
import { PostgresAnalyticsStore } from '../../src/modules/analytics/integrations/postgres/postgres-analytics-store';
import { createTestDatabase, type TestDatabase } from './test-database';

describe('PostgresAnalyticsStore', () => {
  let database: TestDatabase;
  let store: PostgresAnalyticsStore;

  beforeEach(async () => {
    database = await createTestDatabase();
    store = new PostgresAnalyticsStore(database.url, pino({ enabled: false }));
  });

  afterEach(async () => {
    await store.onApplicationShutdown();
    await database.dropSchema();
  });

  it('keeps one row per date and event name', async () => {
    const increments: DailyEventCount[] = [
      { date: '2027-02-08', eventName: 'app_opened', count: 1 },
      { date: '2027-02-08', eventName: 'place_saved', count: 2 },
      { date: '2027-02-09', eventName: 'app_opened', count: 3 },
    ];

    await store.incrementCounts(increments);

    expect(await database.readCounts()).toEqual(increments);
  });

  it('adds to an existing count', async () => {
    await store.incrementCounts([{ date: '2027-02-08', eventName: 'app_opened', count: 2 }]);

    await store.incrementCounts([{ date: '2027-02-08', eventName: 'app_opened', count: 3 }]);

    expect(await database.readCounts()).toMatchObject([{ count: 5 }]);
  });

  it('applies concurrent batches whose rows are in opposite orders', async () => {
    const batch: DailyEventCount[] = [
      { date: '2027-02-08', eventName: 'app_opened', count: 1 },
      { date: '2027-02-08', eventName: 'place_saved', count: 1 },
    ];
    const batches = Array.from({ length: 50 }, () => [batch, batch.toReversed()]).flat();

    await Promise.all(batches.map((increments) => store.incrementCounts(increments)));

    expect(await database.readCounts()).toMatchObject([{ count: 100 }, { count: 100 }]);
  });
});
