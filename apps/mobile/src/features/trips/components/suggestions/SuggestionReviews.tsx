import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ReviewList } from '../../../../components/reviews/ReviewList';
import { ReviewsFallback } from '../../../../components/reviews/ReviewsFallback';
import { usePlaceDetailsQuery } from '../../../../queries/usePlaceDetailsQuery';

/** Shares its query with Place details, so opening the place afterwards costs no request. */
export function SuggestionReviews({ placeId }: { placeId: string }): ReactNode {
  const query = usePlaceDetailsQuery(placeId);
  if (query.data) {
    return <ReviewList details={query.data} />;
  }
  return (
    <View className="px-4 pb-4">
      <ReviewsFallback query={query} />
    </View>
  );
}
