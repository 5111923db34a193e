import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useLocale } from '../../../i18n/LocaleProvider';
import { buildDetailsQueryOptions } from '../../../queries/usePlaceDetailsQuery';
import { useServices } from '../../../services/ServicesContext';
import { useStores } from '../../../stores/StoresContext';
import { onForeground } from '../../../utils/onForeground';
import { createOfflineCache } from '../model/createOfflineCache';

export function useOfflineCacheSync(): void {
  const services = useServices();
  const stores = useStores();
  const queryClient = useQueryClient();
  const { language } = useLocale();
  const [cache] = useState(() => createOfflineCache({ services, stores }));

  useEffect(() => {
    function startSync(): void {
      // Through the query cache, saving from Place details costs no second request.
      void cache.syncOfflineCache((placeId) =>
        queryClient.query(buildDetailsQueryOptions(services.placesApi, placeId, language)),
      );
    }

    function retrySync(): void {
      cache.clearFailures();
      startSync();
    }

    startSync();
    const subscriptions = [
      stores.savedPlaces.subscribe(startSync),
      stores.entitlement.subscribe(startSync),
      services.network.onChange(retrySync),
      onForeground(retrySync),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [cache, services, stores, queryClient, language]);
}
