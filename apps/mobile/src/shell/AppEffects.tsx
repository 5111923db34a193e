import { useNotificationNavigation } from '../features/alerts/hooks/useNotificationNavigation';
import { useAnalyticsLifecycle } from '../features/analytics/hooks/useAnalyticsLifecycle';
import { useOfflineCacheSync } from '../features/offline/hooks/useOfflineCacheSync';
import { useEntitlementSync } from '../features/subscription/hooks/useEntitlementSync';

/** A leaf component, so that the state which these hooks read re-renders no screen. */
export function AppEffects(): null {
  useAnalyticsLifecycle();
  useEntitlementSync();
  useOfflineCacheSync();
  useNotificationNavigation();
  return null;
}
