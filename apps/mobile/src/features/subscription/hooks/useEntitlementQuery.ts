import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { Entitlement } from '../../../services/interfaces/Billing';
import { useServices } from '../../../services/ServicesContext';
import { useStores } from '../../../stores/StoresContext';

const QUERY_KEY = ['entitlement'];

/** Asks the store at launch and on foreground, and persists its answer. */
export function useEntitlementQuery(): UseQueryResult<Entitlement> {
  const { billing } = useServices();
  const stores = useStores();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: async ({ signal }) => {
      const entitlement = await billing.getEntitlement();
      if (!signal.aborted) {
        stores.entitlement.setState({ entitlement });
      }
      return entitlement;
    },
    refetchOnWindowFocus: 'always',
  });
}

export function useSetEntitlement(): (entitlement: Entitlement) => Promise<void> {
  const queryClient = useQueryClient();
  const stores = useStores();
  return async (entitlement) => {
    // Closing the store's sheet starts a refresh, whose answer can predate the purchase.
    await queryClient.cancelQueries({ queryKey: QUERY_KEY });
    queryClient.setQueryData(QUERY_KEY, entitlement);
    stores.entitlement.setState({ entitlement });
  };
}
