import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLocale } from '../../i18n/LocaleProvider';
import { Icon, type IconName } from '../ui/Icon';

const STAR_VALUES = [1, 2, 3, 4, 5];

function getStarIcon(starValue: number, rating: number): IconName {
  const roundedRating = Math.round(rating * 2) / 2;
  if (roundedRating >= starValue) {
    return 'star';
  }
  return roundedRating === starValue - 0.5 ? 'star-half' : 'star-outline';
}

export function Stars({ rating }: { rating: number }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  return (
    <View
      accessible
      role="img"
      aria-label={t('reviews.stars', { rating: formatNumber(rating) })}
      className="flex-row"
    >
      {STAR_VALUES.map((starValue) => (
        <Icon key={starValue} name={getStarIcon(starValue, rating)} color="star" size={14} />
      ))}
    </View>
  );
}
