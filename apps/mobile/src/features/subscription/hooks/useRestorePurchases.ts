import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../../hooks/useShowToast';
import { useServices } from '../../../services/ServicesContext';
import { useSetEntitlement } from './useEntitlementQuery';

export function useRestorePurchases(): { restorePurchases: () => void; isRestoring: boolean } {
  const { t } = useTranslation();
  const { billing } = useServices();
  const setEntitlement = useSetEntitlement();
  const showToast = useShowToast();
  const { mutate, isPending } = useMutation({
    mutationFn: () => billing.restorePurchases(),
    onSuccess: async (entitlement) => {
      await setEntitlement(entitlement);
      showToast(
        t(entitlement.tier === 'free' ? 'subscription.nothingToRestore' : 'subscription.restored'),
      );
    },
    onError: () =>
      showToast(t('subscription.storeUnreachable'), {
        label: t('common.retry'),
        onPress: restorePurchases,
      }),
  });

  function restorePurchases(): void {
    mutate();
  }

  return { restorePurchases, isRestoring: isPending };
}
