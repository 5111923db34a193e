import type { AnalyticsEventName } from '@hereabouts/shared/constants';

/** No method throws or rejects: an analytics failure never reaches the user. */
export interface Analytics {
  /** Queues the event for the next batch. Ignored while disabled. */
  trackEvent: (name: AnalyticsEventName) => void;
  /** Analytics starts disabled. Disabling it drops the queue. */
  setEnabled: (isEnabled: boolean) => void;
  flushEvents: () => Promise<void>;
}
