import type { DetailsResponse, Place } from '@hereabouts/shared/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useBuildPhotoUrl } from '../../../hooks/useBuildPhotoUrl';
import { useCachedPlace } from '../../../hooks/useCachedPlace';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { usePlaceDetailsQuery } from '../../../queries/usePlaceDetailsQuery';
import { getErrorKind } from '../../../services/interfaces/PlacesApi';
import { refreshPlaceSummaries } from '../../../stores/refreshPlaceSummaries';
import { useStores } from '../../../stores/StoresContext';
import { useOfflineCopy } from '../../offline/hooks/useOfflineCopy';
import { useTierLimits } from '../../subscription/hooks/useTier';
import { expandSummary } from '../model/expandSummary';
import { limitSlides, pairWithAttributions, type PhotoSlide, type Slide } from '../model/slides';

interface PlaceDetails {
  /** The best copy cached: the response, a search result, the offline copy or a stored summary. */
  place: Place | undefined;
  /** The copy that has reviews. */
  details: DetailsResponse | undefined;
  slides: Slide[];
  isUnlisted: boolean;
  query: UseQueryResult<DetailsResponse>;
}

export function usePlaceDetails(placeId: string): PlaceDetails {
  const stores = useStores();
  const query = usePlaceDetailsQuery(placeId);
  const { searchResult, summary } = useCachedPlace(placeId);
  const offlineCopy = useOfflineCopy(placeId);
  const isOffline = useIsOffline();
  const buildPhotoUrl = useBuildPhotoUrl();
  const { maxPhotoCount } = useTierLimits();
  const fetchedPlace = query.data?.place;

  useEffect(() => {
    if (fetchedPlace) {
      refreshPlaceSummaries(stores, fetchedPlace);
    }
  }, [stores, fetchedPlace]);

  function listRemotePhotos(place: Place | undefined): PhotoSlide[] {
    return place ? pairWithAttributions(place.photoRefs.map(buildPhotoUrl), place) : [];
  }

  function listPhotos(): PhotoSlide[] {
    const localPhotos = offlineCopy
      ? pairWithAttributions(offlineCopy.photoUris, offlineCopy.details.place)
      : [];
    if (isOffline && localPhotos.length > 0) {
      return localPhotos;
    }
    // Each response has new references to the same photos. Keeping those already on the phone
    // avoids a flicker and billed requests.
    const cachedPhotos = localPhotos.length > 0 ? localPhotos : listRemotePhotos(searchResult);
    return [...cachedPhotos, ...listRemotePhotos(fetchedPlace).slice(cachedPhotos.length)];
  }

  return {
    place:
      fetchedPlace ??
      searchResult ??
      offlineCopy?.details.place ??
      (summary && expandSummary(summary)),
    details: query.data ?? offlineCopy?.details,
    slides: limitSlides(listPhotos(), maxPhotoCount),
    isUnlisted: getErrorKind(query.error) === 'notFound',
    query,
  };
}
