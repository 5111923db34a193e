import type { Collection } from '../../../stores/collectionsStore';
import type { AppStores } from '../../../stores/createStores';
import type { Invite } from '../../../stores/invitesStore';
import type { PlaceSummary } from '../../../stores/placeSummary';
import { type SavedPlace, selectActiveSavedPlaces } from '../../../stores/savedPlacesStore';
import { listTripPlaces, type Trip } from '../../../stores/tripsStore';

type ExportedPlace = Pick<PlaceSummary, 'id' | 'name' | 'lat' | 'lng'>;

/** The format is documented in docs/data-and-privacy.md. */
export interface ExportFile {
  format: 'hereabouts-export';
  version: 1;
  exportedAt: string;
  savedPlaces: (Pick<SavedPlace, 'id' | 'savedAt' | 'alertEnabled'> & { place: ExportedPlace })[];
  collections: (Omit<Collection, 'placeIds'> & { places: ExportedPlace[] })[];
  trips: (Omit<Trip, 'savedPlaceIds' | 'placesById' | 'coverPhotoRef'> & {
    places: ExportedPlace[];
  })[];
  invites: (Omit<Invite, 'placeId' | 'place' | 'recipientText'> & { place: ExportedPlace })[];
}

function exportPlace({ id, name, lat, lng }: PlaceSummary): ExportedPlace {
  return { id, name, lat, lng };
}

function exportTrip(trip: Trip): ExportFile['trips'][number] {
  const { id, destinationName, lat, lng, timezone, startDate, endDate, visits } = trip;
  const places = listTripPlaces(trip).map(exportPlace);
  return { id, destinationName, lat, lng, timezone, startDate, endDate, places, visits };
}

function exportInvite(invite: Invite): ExportFile['invites'][number] {
  const { id, startsAt, note, recipients, status, createdAt } = invite;
  return { id, place: exportPlace(invite.place), startsAt, note, recipients, status, createdAt };
}

export function buildExportFile(stores: AppStores, now: Date): ExportFile {
  const savedPlaces = selectActiveSavedPlaces(stores.savedPlaces.getState()).map(
    ({ id, place, savedAt, alertEnabled }) => ({
      id,
      place: exportPlace(place),
      savedAt,
      alertEnabled,
    }),
  );
  const placesById = new Map(savedPlaces.map(({ place }) => [place.id, place]));
  return {
    format: 'hereabouts-export',
    version: 1,
    exportedAt: now.toISOString(),
    savedPlaces,
    collections: stores.collections
      .getState()
      .collections.map(({ id, name, createdAt, placeIds }) => ({
        id,
        name,
        createdAt,
        places: placeIds.flatMap((placeId) => placesById.get(placeId) ?? []),
      })),
    trips: stores.trips.getState().trips.map(exportTrip),
    invites: stores.invites.getState().invites.map(exportInvite),
  };
}
