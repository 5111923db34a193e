import type { Place } from '@hereabouts/shared/contract';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/LocaleProvider';
import { joinWithCommas, joinWithDots } from '../../utils/text';

interface PlaceLabels {
  /** Example: "Pizza restaurant · $$". */
  typeAndPrice: string;
  /** The rating, type and price in words, for a screen reader. */
  spokenText: string;
}

export function usePlaceLabels({
  rating,
  ratingCount,
  primaryTypeLabel,
  priceLevel,
}: Place): PlaceLabels {
  const { t } = useTranslation();
  const { formatRating } = useLocale();
  return {
    typeAndPrice: joinWithDots(primaryTypeLabel, '$'.repeat(priceLevel ?? 0)),
    spokenText: joinWithCommas(
      primaryTypeLabel,
      rating !== null && t('place.rating', { rating: formatRating(rating), count: ratingCount }),
      priceLevel ? t('place.priceLevel', { level: priceLevel }) : null,
    ),
  };
}
