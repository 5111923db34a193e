import type { Category, Language } from '@hereabouts/shared/constants';
import type { GeocodeRequest, PhotoRequest, SearchRequest } from '@hereabouts/shared/contract';
import { SEARCH_TYPES } from '../place-types';

export type GoogleOperation = 'nearbySearch' | 'textSearch' | 'details' | 'photo' | 'geocode';

export interface GoogleRequest {
  operation: GoogleOperation;
  path: string;
  fieldMask?: string;
  params?: object;
  body?: object;
}

const MAX_PAGE_SIZE = 20;

// Google bills a request at the highest tier in its mask. These are Enterprise or lower.
const PLACE_FIELDS = [
  'id',
  'displayName',
  'location',
  'types',
  'primaryType',
  'primaryTypeDisplayName',
  'formattedAddress',
  'businessStatus',
  'timeZone',
  'photos',
  'attributions',
  'googleMapsUri',
  'rating',
  'userRatingCount',
  'priceLevel',
  'currentOpeningHours',
  'regularOpeningHours',
  'regularSecondaryOpeningHours',
  'nationalPhoneNumber',
  'internationalPhoneNumber',
  'websiteUri',
];
const SEARCH_FIELD_MASK = PLACE_FIELDS.map((field) => `places.${field}`).join(',');
const DETAILS_FIELD_MASK = [...PLACE_FIELDS, 'googleMapsLinks', 'reviews'].join(',');

function buildCircle({ lat, lng, radiusM }: SearchRequest): object {
  return { center: { latitude: lat, longitude: lng }, radius: radiusM };
}

export function buildNearbySearchRequest(search: SearchRequest, category: Category): GoogleRequest {
  return {
    operation: 'nearbySearch',
    path: '/places:searchNearby',
    fieldMask: SEARCH_FIELD_MASK,
    body: {
      includedTypes: SEARCH_TYPES[category],
      locationRestriction: { circle: buildCircle(search) },
      rankPreference: search.rankBy === 'distance' ? 'DISTANCE' : 'POPULARITY',
      maxResultCount: MAX_PAGE_SIZE,
      languageCode: search.language,
    },
  };
}

export function buildTextSearchRequest(search: SearchRequest): GoogleRequest {
  return {
    operation: 'textSearch',
    path: '/places:searchText',
    fieldMask: SEARCH_FIELD_MASK,
    body: {
      textQuery: search.query,
      // Text Search accepts a circle only as a bias, so results can lie outside it.
      locationBias: { circle: buildCircle(search) },
      rankPreference: search.rankBy === 'distance' ? 'DISTANCE' : 'RELEVANCE',
      pageSize: MAX_PAGE_SIZE,
      languageCode: search.language,
    },
  };
}

export function buildDetailsRequest(placeId: string, language: Language): GoogleRequest {
  return {
    operation: 'details',
    path: `/places/${placeId}`,
    fieldMask: DETAILS_FIELD_MASK,
    params: { languageCode: language },
  };
}

export function buildPhotoRequest({ photoRef, widthPx }: PhotoRequest): GoogleRequest {
  return {
    operation: 'photo',
    path: `/${photoRef}/media`,
    params: { maxWidthPx: widthPx, skipHttpRedirect: true },
  };
}

export function buildGeocodeRequest({ query, language }: GeocodeRequest): GoogleRequest {
  return {
    operation: 'geocode',
    path: `/geocode/address/${encodeURIComponent(query)}`,
    params: { languageCode: language },
  };
}
