import { useEffect } from 'react';
import { useServices } from '../../../services/ServicesContext';
import { openPlace } from '../../../utils/navigation';

/** Call it after the root navigator has mounted: a cold start reports its press at once. */
export function useNotificationNavigation(): void {
  const { notifier } = useServices();
  useEffect(() => notifier.onNotificationPress(openPlace), [notifier]);
}
