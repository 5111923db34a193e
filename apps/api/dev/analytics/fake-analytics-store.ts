import type { AnalyticsStore, DailyEventCount } from '../../src/modules/analytics/analytics-store';

export class FakeAnalyticsStore implements AnalyticsStore {
  readonly totals: DailyEventCount[] = [];

  incrementCounts(increments: DailyEventCount[]): Promise<void> {
    for (const increment of increments) {
      const total = this.totals.find(
        ({ date, eventName }) => date === increment.date && eventName === increment.eventName,
      );
      if (total) {
        total.count += increment.count;
      } else {
        this.totals.push({ ...increment });
      }
    }
    return Promise.resolve();
  }
}
