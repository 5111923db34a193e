import { skipToken, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useServices } from '../../../services/ServicesContext';
import { useStores } from '../../../stores/StoresContext';
import { useFeatureGate } from '../../subscription/hooks/useFeatureGate';
import { type OfflineCopy, readOfflineCopy } from '../model/offlineCopies';

/** Returns null on the free tier, even when a copy remains from an earlier subscription. */
export function useOfflineCopy(placeId: string): OfflineCopy | null {
  const services = useServices();
  const { isLocked } = useFeatureGate('offline');
  const entry = useStore(useStores().offlineIndex, ({ entries }) =>
    isLocked ? undefined : entries.find((candidate) => candidate.placeId === placeId),
  );
  const { data } = useQuery({
    queryKey: ['offlineCopy', entry],
    queryFn: entry ? () => readOfflineCopy(services, entry) : skipToken,
  });
  return data ?? null;
}
