import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { PlaceFallbackScreen } from '../../../components/place/PlaceFallbackScreen';
import { ProviderAttribution } from '../../../components/place/ProviderAttribution';
import { QueryError } from '../../../components/place/QueryError';
import { Banner } from '../../../components/ui/Banner';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useServices } from '../../../services/ServicesContext';
import { OfflineBanner } from '../../offline/components/OfflineBanner';
import { SaveToTripButton } from '../../trips/components/SaveToTripButton';
import { useTrip } from '../../trips/hooks/useTrip';
import { ContactDetails } from '../components/ContactDetails';
import { DetailLayout } from '../components/DetailLayout';
import { HoursSection } from '../components/HoursSection';
import { PhotoCarousel } from '../components/PhotoCarousel';
import { PlaceOverview } from '../components/PlaceOverview';
import { PrimaryActions } from '../components/PrimaryActions';
import { ReviewsSection } from '../components/ReviewsSection';
import { SecondaryActions } from '../components/SecondaryActions';
import { usePlaceDetails } from '../hooks/usePlaceDetails';

interface PlaceDetailScreenProps {
  placeId: string;
  tripId?: string;
}

export function PlaceDetailScreen({ placeId, tripId }: PlaceDetailScreenProps): ReactNode {
  const { t } = useTranslation();
  const { analytics } = useServices();
  const { place, details, slides, isUnlisted, query } = usePlaceDetails(placeId);
  const trip = useTrip(tripId);
  const isOffline = useIsOffline();

  useEffect(() => analytics.trackEvent('place_viewed'), [analytics]);

  if (!place) {
    return <PlaceFallbackScreen query={query} />;
  }
  // The key makes Retry also reload a cover photo that failed.
  const photos = <PhotoCarousel key={String(query.isError)} place={place} slides={slides} />;
  return (
    <DetailLayout key={placeId} place={place} photos={photos}>
      <PlaceOverview place={place} trip={trip} />
      <OfflineBanner />
      {isUnlisted && <Banner tone="danger" message={t('place.unlisted.title')} />}
      {!isUnlisted && !details && !isOffline && (
        <QueryError query={query} variant="banner" failureTitle={t('place.failed')} />
      )}
      <PrimaryActions place={place} />
      {trip && <SaveToTripButton tripId={trip.id} place={place} />}
      <ContactDetails place={place} />
      <HoursSection place={place} />
      <SecondaryActions place={place} />
      {!isUnlisted && <ReviewsSection place={place} details={details} query={query} />}
      <ProviderAttribution places={[place]} />
    </DetailLayout>
  );
}
