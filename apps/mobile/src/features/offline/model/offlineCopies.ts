import type { DetailsResponse } from '@hereabouts/shared/contract';
import type { AppServices } from '../../../services/AppServices';
import type { AppDependencies } from '../../../stores/AppDependencies';
import type { OfflineIndexEntry } from '../../../stores/offlineIndexStore';

export interface OfflineCopy {
  details: DetailsResponse;
  /** Local files, index-aligned with `details.place.photoAttributions`. */
  photoUris: string[];
}

const MAX_PHOTO_COUNT = 4;
const PHOTO_WIDTH_PX = 1200;

function getDetailsKey(placeId: string): string {
  return `hereabouts.offlineDetails.v1.${placeId}`;
}

// plugins/withAndroidBackupRules.ts names the parent directory too.
function getPlaceDirectory(placeId: string): string {
  return `offline-photos/${placeId}`;
}

// Each download has its own directory, so that a failed one leaves the previous photos intact.
function getPhotoDirectory(placeId: string, cachedAtMs: number): string {
  return `${getPlaceDirectory(placeId)}/${cachedAtMs}`;
}

function getPhotoPath(directory: string, photoIndex: number): string {
  return `${directory}/${photoIndex}.jpg`;
}

/** Stops at the first failure, and returns the number of photos downloaded before it. */
async function downloadPhotos(
  { files, placesApi }: AppServices,
  photoRefs: string[],
  directory: string,
): Promise<number> {
  for (const [index, photoRef] of photoRefs.entries()) {
    try {
      await files.downloadFile(
        placesApi.buildPhotoUrl(photoRef, PHOTO_WIDTH_PX),
        getPhotoPath(directory, index),
      );
    } catch {
      return index;
    }
  }
  return photoRefs.length;
}

export async function readOfflineCopy(
  { files, storage }: AppServices,
  entry: OfflineIndexEntry,
): Promise<OfflineCopy | null> {
  const json = await storage.getItem(getDetailsKey(entry.placeId));
  if (json === null) {
    return null;
  }
  const directory = getPhotoDirectory(entry.placeId, entry.cachedAtMs);
  return {
    details: JSON.parse(json) as DetailsResponse,
    photoUris: Array.from({ length: entry.photoCount }, (_, index) =>
      files.getFileUri(getPhotoPath(directory, index)),
    ),
  };
}

/** Returns whether every photo was downloaded. An incomplete copy never replaces an earlier one. */
export async function writeOfflineCopy(
  { services, stores }: AppDependencies,
  placeId: string,
  details: DetailsResponse,
): Promise<boolean> {
  const previousEntry = stores.offlineIndex
    .getState()
    .entries.find((entry) => entry.placeId === placeId);
  const cachedAtMs = Date.now();
  const directory = getPhotoDirectory(placeId, cachedAtMs);
  const photoRefs = details.place.photoRefs.slice(0, MAX_PHOTO_COUNT);
  const photoCount = await downloadPhotos(services, photoRefs, directory);
  const hasAllPhotos = photoCount === photoRefs.length;
  if (previousEntry && !hasAllPhotos) {
    services.files.deleteDirectory(directory);
    return false;
  }

  await services.storage.setItem(getDetailsKey(placeId), JSON.stringify(details));
  stores.offlineIndex.setState(({ entries }) => ({
    entries: [
      ...entries.filter((entry) => entry !== previousEntry),
      { placeId, cachedAtMs, photoCount, hasAllPhotos },
    ],
  }));
  if (previousEntry) {
    services.files.deleteDirectory(getPhotoDirectory(placeId, previousEntry.cachedAtMs));
  }
  return hasAllPhotos;
}

export async function deleteOfflineCopy(
  { services, stores }: AppDependencies,
  placeId: string,
): Promise<void> {
  services.files.deleteDirectory(getPlaceDirectory(placeId));
  await services.storage.removeItem(getDetailsKey(placeId));
  stores.offlineIndex.setState(({ entries }) => ({
    entries: entries.filter((entry) => entry.placeId !== placeId),
  }));
}
