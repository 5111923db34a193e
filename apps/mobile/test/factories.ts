import type { Place } from '@hereabouts/shared/contract';
import { type Coordinates, METERS_PER_LATITUDE_DEGREE } from '@hereabouts/shared/geo';
import { buildDailyPeriods, buildDestination, buildPlace } from '@hereabouts/shared/test/factories';
import { SAMPLE_LOCATION } from '../dev/sampleData';
import type { DateTimePickerProps } from '../src/services/interfaces/DateTimePicker';
import type { Collection } from '../src/stores/collectionsStore';
import type { Invite } from '../src/stores/invitesStore';
import { summarizePlace } from '../src/stores/placeSummary';
import type { SavedPlace } from '../src/stores/savedPlacesStore';
import type { Trip } from '../src/stores/tripsStore';

export * from '@hereabouts/shared/test/factories';

const MONDAY_INDEX = 1;

export const TOKYO = buildDestination();

/** The default origin is the fake device's position. */
export function offsetNorth(distanceM: number, origin: Coordinates = SAMPLE_LOCATION): Coordinates {
  return { lat: origin.lat + distanceM / METERS_PER_LATITUDE_DEGREE, lng: origin.lng };
}

/** Returns "Place 1", "Place 2" and so on, `spacingM` apart in a line north of the device. */
export function buildPlaces(placeCount: number, spacingM = 10): Place[] {
  return Array.from({ length: placeCount }, (_, index) =>
    buildPlace({
      id: `place-${index + 1}`,
      name: `Place ${index + 1}`,
      ...offsetNorth((index + 1) * spacingM),
    }),
  );
}

export function buildPhotoRefs(photoCount: number): string[] {
  return Array.from({ length: photoCount }, (_, index) => `photo-${index + 1}`);
}

/** Returns a fictional restaurant in the centre of Tokyo that is closed on Mondays. */
export function buildTokyoPlace(overrides: Partial<Place> = {}): Place {
  return buildPlace({
    id: 'ramen',
    name: 'Menya Aozora',
    categories: ['restaurant'],
    lat: TOKYO.lat,
    lng: TOKYO.lng,
    timezone: TOKYO.timezone,
    regularPeriods: buildDailyPeriods('11:00', '22:00').toSpliced(MONDAY_INDEX, 1),
    ...overrides,
  });
}

export function buildSavedPlace(place: Place, overrides: Partial<SavedPlace> = {}): SavedPlace {
  return {
    id: `saved-${place.id}`,
    placeId: place.id,
    place: summarizePlace(place),
    savedAt: '2027-02-01T12:00:00.000Z',
    alertEnabled: false,
    deletedAt: null,
    ...overrides,
  };
}

export function buildSavedPlaces(
  places: Place[],
  overrides: Partial<SavedPlace> = {},
): SavedPlace[] {
  return places.map((place) => buildSavedPlace(place, overrides));
}

export function buildCollection(places: Place[], overrides: Partial<Collection> = {}): Collection {
  return {
    id: 'collection-1',
    name: 'Favourites',
    createdAt: '2027-02-01T12:00:00.000Z',
    placeIds: places.map(({ id }) => id),
    ...overrides,
  };
}

/** Returns a trip to Tokyo from Monday 5 to Thursday 8 April 2027. */
export function buildTrip(places: Place[] = [], overrides: Partial<Trip> = {}): Trip {
  return {
    id: 'trip-1',
    destinationName: TOKYO.name,
    lat: TOKYO.lat,
    lng: TOKYO.lng,
    timezone: TOKYO.timezone,
    startDate: '2027-04-05',
    endDate: '2027-04-08',
    savedPlaceIds: places.map(({ id }) => id),
    placesById: Object.fromEntries(places.map((place) => [place.id, summarizePlace(place)])),
    visits: [],
    coverPhotoRef: null,
    ...overrides,
  };
}

/** Returns a draft for the evening of 8 February 2027, to a fictional person. */
export function buildInvite(place: Place, overrides: Partial<Invite> = {}): Invite {
  return {
    id: 'invite-1',
    placeId: place.id,
    place: summarizePlace(place),
    startsAt: '2027-02-08T19:00:00.000Z',
    note: '',
    recipients: [{ name: 'Test Recipient', phone: '+12025550142', email: null }],
    recipientText: '',
    status: 'draft',
    createdAt: '2027-02-01T12:00:00.000Z',
    ...overrides,
  };
}

export function buildDateTimePickerProps(): DateTimePickerProps {
  return {
    label: 'Start date',
    mode: 'date',
    value: '2027-04-05',
    locale: 'de',
    uses24HourClock: true,
    colorScheme: 'light',
    accentColor: 'teal',
    onChange: jest.fn(),
    onClose: jest.fn(),
  };
}
