import type { Place } from '@hereabouts/shared/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLocale } from '../../i18n/LocaleProvider';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function RatingLabel({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation();
  const { formatRating } = useLocale();
  if (place.rating === null) {
    return null;
  }
  return (
    <View className="flex-row items-center gap-1">
      <Icon name="star" color="star" size={14} />
      <Text variant="label" isBold>
        {formatRating(place.rating)}
      </Text>
      <Text variant="label" color="textMuted">
        {t('place.ratingCount', { total: place.ratingCount })}
      </Text>
    </View>
  );
}
