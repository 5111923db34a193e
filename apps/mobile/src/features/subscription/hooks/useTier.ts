import { useStore } from 'zustand';
import { useNow } from '../../../hooks/useNow';
import type { Tier } from '../../../services/interfaces/Billing';
import { useStores } from '../../../stores/StoresContext';
import { getActiveTier } from '../model/getActiveTier';
import { getTierLimits, type TierLimits } from '../model/tierLimits';

export function useTier(): Tier {
  const now = useNow();
  return useStore(useStores().entitlement, ({ entitlement }) => getActiveTier(entitlement, now));
}

export function useTierLimits(): TierLimits {
  return getTierLimits(useTier());
}
