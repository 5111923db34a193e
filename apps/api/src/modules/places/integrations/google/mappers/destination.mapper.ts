import type { Destination } from '@hereabouts/shared/contract';
import type { GoogleGeocodeResult } from '../google-schemas';
import { resolveTimezone } from './timezone';

/** A geocoding result has no display name. A city or region has an address component of its type. */
function getName({ types, addressComponents, formattedAddress }: GoogleGeocodeResult): string {
  const [resultType = ''] = types;
  const [firstAddressPart = formattedAddress] = formattedAddress.split(',');
  const ownComponent = addressComponents.find((component) => component.types.includes(resultType));
  return ownComponent?.longText ?? firstAddressPart;
}

export function mapDestination(result: GoogleGeocodeResult): Destination {
  const coordinates = { lat: result.location.latitude, lng: result.location.longitude };
  return {
    name: getName(result),
    formattedAddress: result.formattedAddress,
    ...coordinates,
    timezone: resolveTimezone(coordinates),
  };
}
