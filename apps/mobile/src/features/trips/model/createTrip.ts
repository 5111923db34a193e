import type { NamedLocation } from '../../../stores/settingsStore';
import type { Trip } from '../../../stores/tripsStore';
import type { DateRange } from './tripDates';

export function createTrip(
  id: string,
  { name, lat, lng, timezone }: NamedLocation,
  dates: DateRange,
): Trip {
  return {
    id,
    destinationName: name,
    lat,
    lng,
    timezone,
    ...dates,
    savedPlaceIds: [],
    placesById: {},
    visits: [],
    coverPhotoRef: null,
  };
}
