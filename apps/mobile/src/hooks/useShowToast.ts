import { useCallback } from 'react';
import { useStores } from '../stores/StoresContext';
import type { LabeledAction } from '../stores/toastStore';

export function useShowToast(): (message: string, action?: LabeledAction) => void {
  const stores = useStores();
  return useCallback(
    (message, action) =>
      stores.toast.setState(({ toast }) => ({
        toast: { id: (toast?.id ?? 0) + 1, message, action },
      })),
    [stores],
  );
}
