import { useEffect, useLayoutEffect } from 'react';
import { AppState } from 'react-native';
import { useSetting } from '../../../hooks/useSetting';
import { useServices } from '../../../services/ServicesContext';

export function useAnalyticsLifecycle(): void {
  const { analytics } = useServices();
  const [hasOptedOut] = useSetting('analyticsOptOut');

  // A layout effect runs before the effect in which the first screen tracks its event.
  useLayoutEffect(() => analytics.setEnabled(!hasOptedOut), [analytics, hasOptedOut]);

  useEffect(() => {
    analytics.trackEvent('app_opened');
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') {
        void analytics.flushEvents();
      }
    });
    return () => subscription.remove();
  }, [analytics]);
}
