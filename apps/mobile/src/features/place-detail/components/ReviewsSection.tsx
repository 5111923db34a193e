import type { DetailsResponse, Place } from '@hereabouts/shared/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReviewList } from '../../../components/reviews/ReviewList';
import { ReviewsFallback } from '../../../components/reviews/ReviewsFallback';
import { Card } from '../../../components/ui/Card';
import { ExternalLink } from '../../../components/ui/ExternalLink';
import { Section } from '../../../components/ui/Section';

interface ReviewsSectionProps {
  place: Place;
  details: DetailsResponse | undefined;
  query: UseQueryResult;
}

export function ReviewsSection({ place, details, query }: ReviewsSectionProps): ReactNode {
  const { t } = useTranslation();
  const reviewsUrl = place.reviewsUrl ?? place.mapsUrl;
  const reviewsLink = reviewsUrl !== null && place.ratingCount > 0 && (
    <ExternalLink label={t('reviews.seeAll', { total: place.ratingCount })} url={reviewsUrl} />
  );
  return (
    <Section title={t('reviews.title')} accessory={reviewsLink}>
      {details ? (
        <Card>
          <ReviewList details={details} />
        </Card>
      ) : (
        <ReviewsFallback query={query} />
      )}
    </Section>
  );
}
