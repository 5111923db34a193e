import type { DetailsResponse } from '@hereabouts/shared/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLocale } from '../../i18n/LocaleProvider';
import { Text } from '../ui/Text';
import { ReviewItem } from './ReviewItem';
import { Stars } from './Stars';

export function ReviewList({
  details: { place, reviews },
}: {
  details: DetailsResponse;
}): ReactNode {
  const { t } = useTranslation();
  const { formatRating } = useLocale();
  return (
    <View className="px-4">
      <View className="flex-row flex-wrap items-center gap-x-3 py-4">
        {place.rating !== null && (
          <Text aria-hidden variant="display">
            {formatRating(place.rating)}
          </Text>
        )}
        <View className="grow basis-44 items-start gap-0.5">
          {place.rating !== null && <Stars rating={place.rating} />}
          <Text variant="label" color="textMuted">
            {reviews.length === 0
              ? t('reviews.none')
              : t('reviews.mostRelevant', {
                  count: reviews.length,
                  total: Math.max(place.ratingCount, reviews.length),
                })}
          </Text>
        </View>
      </View>
      {reviews.map((review, index) => (
        <ReviewItem key={`${place.id}:${index}`} review={review} />
      ))}
    </View>
  );
}
