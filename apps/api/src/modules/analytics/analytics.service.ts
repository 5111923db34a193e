import { ANALYTICS_EVENT_NAMES } from '@hereabouts/shared/constants';
import type { AnalyticsRequest } from '@hereabouts/shared/contract';
import { Inject, Injectable } from '@nestjs/common';
import { DateTime } from 'luxon';
import { ANALYTICS_STORE, type AnalyticsStore } from './analytics-store';

@Injectable()
export class AnalyticsService {
  constructor(@Inject(ANALYTICS_STORE) private readonly store: AnalyticsStore) {}

  recordEvents(events: AnalyticsRequest['events']): Promise<void> {
    const date = DateTime.utc().toISODate();
    const increments = ANALYTICS_EVENT_NAMES.map((eventName) => ({
      date,
      eventName,
      count: events.filter(({ name }) => name === eventName).length,
    }));
    return this.store.incrementCounts(increments.filter(({ count }) => count > 0));
  }
}
