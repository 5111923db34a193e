import { MS_PER_MINUTE } from '@hereabouts/shared/calendar';
import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../services/ServicesContext';

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Google bills every request, and cached hours stay correct as time passes.
        staleTime: 60 * MS_PER_MINUTE,
        gcTime: 60 * MS_PER_MINUTE,
        refetchOnWindowFocus: false,
        refetchOnReconnect: (query) => query.state.status === 'error',
        // The API client retries within its own timeout.
        retry: false,
        // The OS can report no connection wrongly, so a request is always attempted.
        networkMode: 'always',
      },
      mutations: { networkMode: 'always' },
    },
  });
}

export function QueryProvider({ children }: { children: ReactNode }): ReactNode {
  const { network } = useServices();
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      focusManager.setFocused(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    const updateOnlineState = (): void => onlineManager.setOnline(!network.isOffline());
    updateOnlineState();
    return network.onChange(updateOnlineState);
  }, [network]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
