import { type AnalyticsEventName, MAX_ANALYTICS_BATCH_SIZE } from '@hereabouts/shared/constants';
import type { AnalyticsRequest } from '@hereabouts/shared/contract';
import type { AxiosInstance } from 'axios';
import type { Analytics } from '../interfaces/Analytics';

const FLUSH_DELAY_MS = 30_000;
const REQUEST_TIMEOUT_MS = 8000;

export function createAnalytics(httpClient: AxiosInstance): Analytics {
  // Null while disabled. Enabling creates a new array, so a batch that fails after an opt-out
  // returns to an array that nothing reads.
  let queue: AnalyticsEventName[] | null = null;
  let flushTimer: ReturnType<typeof setTimeout> | undefined;

  async function flushEvents(): Promise<void> {
    clearTimeout(flushTimer);
    flushTimer = undefined;
    const sourceQueue = queue;
    if (!sourceQueue?.length) {
      return;
    }
    const batch = sourceQueue.splice(0).slice(-MAX_ANALYTICS_BATCH_SIZE);
    const body: AnalyticsRequest = { events: batch.map((name) => ({ name })) };
    try {
      await httpClient.post('/v1/analytics/events', body, { timeout: REQUEST_TIMEOUT_MS });
    } catch {
      sourceQueue.unshift(...batch);
    }
  }

  return {
    flushEvents,
    trackEvent(name) {
      if (queue) {
        queue.push(name);
        flushTimer ??= setTimeout(() => void flushEvents(), FLUSH_DELAY_MS);
      }
    },
    setEnabled(isEnabled) {
      queue = isEnabled ? (queue ?? []) : null;
    },
  };
}
