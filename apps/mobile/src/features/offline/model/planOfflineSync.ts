import { MS_PER_DAY } from '@hereabouts/shared/calendar';
import type { OfflineIndexEntry } from '../../../stores/offlineIndexStore';
import type { SavedPlace } from '../../../stores/savedPlacesStore';

const MAX_AGE_MS = 7 * MS_PER_DAY;
// At about 15 kB each, the copies stay far below the database size set in app.config.ts, and so
// can never block a write of user data.
const MAX_COPY_COUNT = 2000;

interface OfflineSyncPlan {
  placeIdsToDownload: string[];
  placeIdsToDelete: string[];
}

/** A pending removal keeps its copy until it is purged, so that Undo costs no request. */
export function planOfflineSync(
  savedPlaces: SavedPlace[],
  entries: OfflineIndexEntry[],
  now: Date,
): OfflineSyncPlan {
  const placeIds = new Set(savedPlaces.slice(0, MAX_COPY_COUNT).map(({ placeId }) => placeId));
  const freshPlaceIds = new Set(
    entries
      .filter((entry) => entry.hasAllPhotos && now.getTime() - entry.cachedAtMs <= MAX_AGE_MS)
      .map(({ placeId }) => placeId),
  );
  return {
    placeIdsToDownload: [...placeIds].filter((placeId) => !freshPlaceIds.has(placeId)),
    placeIdsToDelete: entries
      .map(({ placeId }) => placeId)
      .filter((placeId) => !placeIds.has(placeId)),
  };
}
