import { type PlacesSource, PlacesSourceError } from '../../src/modules/places/places-source';
import { buildPlaceDetails, buildSearchResult } from './build-place';
import { buildReviews } from './build-reviews';
import { findScene } from './photos/scenes';
import { findSamplePlace } from './sample-data';
import { buildSamplePhotoUrl } from './sample-photo-router';
import { searchDestinations } from './search-destinations';
import { searchSamplePlaces } from './search-places';

function rejectAsNotFound(parameterName: string, value: string): Promise<never> {
  const message = `${parameterName} "${value}" is not in the sample data`;
  return Promise.reject(new PlacesSourceError('notFound', message));
}

export function createFakePlacesSource(): PlacesSource {
  return {
    searchPlaces: (request) => {
      const now = new Date();
      const places = searchSamplePlaces(request).map((sample) => buildSearchResult(sample, now));
      return Promise.resolve(places);
    },

    getDetails: (placeId) => {
      const sample = findSamplePlace(placeId);
      return sample
        ? Promise.resolve(buildPlaceDetails(sample, new Date()))
        : rejectAsNotFound('placeId', placeId);
    },

    getReviews: (placeId, language) => {
      const sample = findSamplePlace(placeId);
      return sample
        ? Promise.resolve(buildReviews(sample, language, new Date()))
        : rejectAsNotFound('placeId', placeId);
    },

    geocodeText: ({ query }) => Promise.resolve(searchDestinations(query)),

    getPhotoUrl: (request) =>
      findScene(request.photoRef)
        ? Promise.resolve(buildSamplePhotoUrl(request))
        : rejectAsNotFound('photoRef', request.photoRef),
  };
}
