import type { Review } from '@hereabouts/shared/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLocale } from '../../i18n/LocaleProvider';
import { joinWithDots } from '../../utils/text';
import { Text } from '../ui/Text';
import { ReviewAuthor } from './ReviewAuthor';
import { ReviewText } from './ReviewText';
import { Stars } from './Stars';

export function ReviewItem({ review }: { review: Review }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const visitText =
    review.visitDate &&
    t('reviews.visited', { date: formatDate(`${review.visitDate}-01`, 'monthYear') });
  return (
    <View className="gap-2 border-t border-border py-3">
      <ReviewAuthor review={review} />
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Stars rating={review.rating} />
        <Text variant="caption" color="textMuted">
          {joinWithDots(
            review.relativeTime,
            visitText,
            review.text === '' && t('reviews.ratingOnly'),
          )}
        </Text>
      </View>
      {review.text !== '' && <ReviewText review={review} />}
    </View>
  );
}
