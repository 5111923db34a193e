import type { DetailsResponse } from '@hereabouts/shared/contract';
import { Mutex, Semaphore } from 'async-mutex';
import { getErrorKind } from '../../../services/interfaces/PlacesApi';
import type { AppDependencies } from '../../../stores/AppDependencies';
import { getActiveTier } from '../../subscription/model/getActiveTier';
import { getTierLimits } from '../../subscription/model/tierLimits';
import { deleteOfflineCopy, writeOfflineCopy } from './offlineCopies';
import { planOfflineSync } from './planOfflineSync';

const MAX_CONCURRENT_REQUEST_COUNT = 4;

type FetchDetails = (placeId: string) => Promise<DetailsResponse>;

interface OfflineCache {
  /** Brings the copies in line with the saved places. Calls run one after another. */
  syncOfflineCache: (fetchDetails: FetchDetails) => Promise<void>;
  /** Lets the next sync retry failed downloads, which it otherwise skips. */
  clearFailures: () => void;
}

export function createOfflineCache(dependencies: AppDependencies): OfflineCache {
  const { services, stores } = dependencies;
  const syncMutex = new Mutex();
  const requestSemaphore = new Semaphore(MAX_CONCURRENT_REQUEST_COUNT);
  const failedPlaceIds = new Set<string>();
  let isApiUnavailable = false;

  function canDownload(): boolean {
    const tier = getActiveTier(stores.entitlement.getState().entitlement, new Date());
    return (
      getTierLimits(tier).features.includes('offline') &&
      !services.network.isOffline() &&
      !isApiUnavailable
    );
  }

  async function downloadCopy(placeId: string, fetchDetails: FetchDetails): Promise<void> {
    if (!canDownload() || failedPlaceIds.has(placeId)) {
      return;
    }
    try {
      const isComplete = await writeOfflineCopy(dependencies, placeId, await fetchDetails(placeId));
      if (!isComplete) {
        failedPlaceIds.add(placeId);
      }
    } catch (error) {
      failedPlaceIds.add(placeId);
      isApiUnavailable ||= getErrorKind(error) === 'unavailable';
    }
  }

  async function runSync(fetchDetails: FetchDetails): Promise<void> {
    const { savedPlaces } = stores.savedPlaces.getState();
    const { entries } = stores.offlineIndex.getState();
    const plan = planOfflineSync(savedPlaces, entries, new Date());
    await Promise.allSettled(
      plan.placeIdsToDelete.map((placeId) => deleteOfflineCopy(dependencies, placeId)),
    );
    if (canDownload()) {
      await Promise.all(
        plan.placeIdsToDownload.map((placeId) =>
          requestSemaphore.runExclusive(() => downloadCopy(placeId, fetchDetails)),
        ),
      );
    }
  }

  return {
    syncOfflineCache: (fetchDetails) => syncMutex.runExclusive(() => runSync(fetchDetails)),
    clearFailures() {
      failedPlaceIds.clear();
      isApiUnavailable = false;
    },
  };
}
