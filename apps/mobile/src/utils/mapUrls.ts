import type { Place } from '@hereabouts/shared/contract';
import type { Coordinates, TravelMode } from '@hereabouts/shared/geo';

export type MapStop = Pick<Place, 'id' | 'lat' | 'lng'>;

const GOOGLE_MAPS_MAX_URL_LENGTH = 2048;
const GOOGLE_TRAVEL_MODES: Record<TravelMode, string> = { walk: 'walking', drive: 'driving' };
const APPLE_TRAVEL_MODES: Record<TravelMode, string> = { walk: 'w', drive: 'd' };

// URLSearchParams would encode a space as "+", which some messaging apps treat as the link's end.
function buildUrl(baseUrl: string, parameters: Record<string, string>): string {
  const query = Object.entries(parameters)
    .filter(([, value]) => value !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
  return `${baseUrl}?${query}`;
}

function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(6)},${lng.toFixed(6)}`;
}

export function buildPlaceUrl(place: Pick<Place, 'id' | 'name'>): string {
  return buildUrl('https://www.google.com/maps/search/', {
    api: '1',
    query: place.name,
    query_place_id: place.id,
  });
}

/** The URL has no origin, so the route starts at the device. */
export function buildGoogleDirectionsUrl(
  destination: MapStop,
  travelMode: TravelMode,
  waypoints: MapStop[] = [],
): string {
  const baseUrl = 'https://www.google.com/maps/dir/';
  const parameters = {
    api: '1',
    destination: formatCoordinates(destination),
    waypoints: waypoints.map(formatCoordinates).join('|'),
    travelmode: GOOGLE_TRAVEL_MODES[travelMode],
  };
  const urlWithPlaceIds = buildUrl(baseUrl, {
    ...parameters,
    destination_place_id: destination.id,
    waypoint_place_ids: waypoints.map(({ id }) => id).join('|'),
  });
  // Place IDs have no length limit, and they only add names to the stops.
  return urlWithPlaceIds.length <= GOOGLE_MAPS_MAX_URL_LENGTH
    ? urlWithPlaceIds
    : buildUrl(baseUrl, parameters);
}

export function buildAppleDirectionsUrl(destination: MapStop, travelMode: TravelMode): string {
  return buildUrl('https://maps.apple.com/', {
    daddr: formatCoordinates(destination),
    dirflg: APPLE_TRAVEL_MODES[travelMode],
  });
}
