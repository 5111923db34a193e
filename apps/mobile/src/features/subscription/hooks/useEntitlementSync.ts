import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useShowToast } from '../../../hooks/useShowToast';
import { useServices } from '../../../services/ServicesContext';
import { useEntitlementQuery } from './useEntitlementQuery';
import { useTier } from './useTier';

/** Settings shows a failed refresh to everyone; only a subscriber who is online is interrupted. */
export function useEntitlementSync(): void {
  const { t } = useTranslation();
  const { billing } = useServices();
  const showToast = useShowToast();
  const { isError, refetch } = useEntitlementQuery();
  const isSubscriber = useTier() !== 'free';
  const isOffline = useIsOffline();

  const reportFailure = useEffectEvent(() => {
    if (isSubscriber && !isOffline) {
      showToast(t('subscription.refreshFailed'), {
        label: t('common.retry'),
        onPress: () => void refetch(),
      });
    }
  });

  useEffect(() => {
    if (isError) {
      reportFailure();
    }
  }, [isError]);

  useEffect(() => billing.onPurchasesChange(() => void refetch()), [billing, refetch]);
}
