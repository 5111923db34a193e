import { getLocalTime } from '@hereabouts/shared/calendar';
import type { Category } from '@hereabouts/shared/constants';
import type { PhotoAttribution, Place } from '@hereabouts/shared/contract';
import type { GooglePhoto, GooglePlace } from '../google-schemas';
import { findCategory } from '../place-types';
import { mapCurrentPeriods } from './current-periods.mapper';
import { resolveTimezone } from './timezone';
import { mapUrl } from './url.mapper';
import { mapWeeklyPeriods } from './weekly-periods.mapper';

const BUSINESS_STATUSES: Record<string, Place['businessStatus']> = {
  CLOSED_TEMPORARILY: 'temporarilyClosed',
  FUTURE_OPENING: 'temporarilyClosed',
  CLOSED_PERMANENTLY: 'permanentlyClosed',
};

const PRICE_LEVELS: Record<string, number> = {
  PRICE_LEVEL_FREE: 0,
  PRICE_LEVEL_INEXPENSIVE: 1,
  PRICE_LEVEL_MODERATE: 2,
  PRICE_LEVEL_EXPENSIVE: 3,
  PRICE_LEVEL_VERY_EXPENSIVE: 4,
};

function mapCategories(place: GooglePlace, searchCategory: Category | undefined): Category[] {
  const typeCategories = [place.primaryType, ...place.types].map(findCategory);
  const uniqueCategories = new Set([...typeCategories, searchCategory]);
  return [...uniqueCategories].filter((category) => category !== undefined);
}

function mapPhotoAttribution(photo: GooglePhoto): PhotoAttribution {
  return {
    authors: photo.authorAttributions.map(({ displayName, uri }) => ({
      name: displayName,
      url: mapUrl(uri),
    })),
    sourceUrl: mapUrl(photo.googleMapsUri),
  };
}

/** A place belongs to `searchCategory`, whose Nearby Search returned it, whatever its types. */
export function mapPlace(place: GooglePlace, requestedAt: Date, searchCategory?: Category): Place {
  const coordinates = { lat: place.location.latitude, lng: place.location.longitude };
  const timezone = resolveTimezone(coordinates, place.timeZone?.id);
  const localRequestDate = getLocalTime(requestedAt, timezone).date;
  const { currentOpeningHours: currentHours, regularOpeningHours: regularHours } = place;
  const kitchenHours = place.regularSecondaryOpeningHours.find(
    ({ secondaryHoursType }) => secondaryHoursType === 'KITCHEN',
  );

  return {
    id: place.id,
    name: place.displayName.text,
    categories: mapCategories(place, searchCategory),
    primaryTypeLabel: place.primaryTypeDisplayName?.text ?? null,
    lat: coordinates.lat,
    lng: coordinates.lng,
    timezone,
    address: place.formattedAddress,
    phone: place.internationalPhoneNumber ?? place.nationalPhoneNumber ?? null,
    website: place.websiteUri ?? null,
    mapsUrl: mapUrl(place.googleMapsUri),
    reviewsUrl: mapUrl(place.googleMapsLinks?.reviewsUri),
    rating: place.rating ?? null,
    ratingCount: place.userRatingCount,
    priceLevel: PRICE_LEVELS[place.priceLevel] ?? null,
    businessStatus: BUSINESS_STATUSES[place.businessStatus] ?? 'operational',
    openNow: currentHours?.openNow ?? regularHours?.openNow ?? null,
    weeklyHours: regularHours?.weekdayDescriptions ?? currentHours?.weekdayDescriptions ?? [],
    regularPeriods: regularHours ? mapWeeklyPeriods(regularHours.periods) : null,
    currentPeriods: currentHours ? mapCurrentPeriods(currentHours, localRequestDate) : null,
    kitchenPeriods: kitchenHours ? mapWeeklyPeriods(kitchenHours.periods) : null,
    photoRefs: place.photos.map(({ name }) => name),
    photoAttributions: place.photos.map(mapPhotoAttribution),
    attributions: place.attributions.map(({ provider, providerUri }) => ({
      name: provider,
      url: mapUrl(providerUri),
    })),
    fetchedAt: requestedAt.toISOString(),
  };
}
