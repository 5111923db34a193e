import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { PurchaseResult } from '../../../services/interfaces/Billing';
import { useServices } from '../../../services/ServicesContext';
import { useSetEntitlement } from './useEntitlementQuery';

export function usePurchase(): UseMutationResult<PurchaseResult, Error, string> {
  const { analytics, billing } = useServices();
  const setEntitlement = useSetEntitlement();
  return useMutation({
    mutationFn: (productId: string) => billing.purchaseProduct(productId),
    onSuccess: async (result) => {
      if (result.status === 'purchased') {
        await setEntitlement(result.entitlement);
        analytics.trackEvent('purchase_completed');
      }
    },
  });
}
