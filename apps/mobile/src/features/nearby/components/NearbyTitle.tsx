import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useLocale } from '../../../i18n/LocaleProvider';
import { joinWithCommas } from '../../../utils/text';
import type { NearbySearch } from '../hooks/useNearbySearch';

interface NearbyTitleProps {
  search: NearbySearch;
  accessory: ReactNode;
}

export function NearbyTitle({
  search: { location, radius },
  accessory,
}: NearbyTitleProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useLocale();
  return (
    <View className="flex-row flex-wrap items-end justify-between gap-2">
      <View className="grow basis-52">
        <Touchable
          label={joinWithCommas(location.name, t('location.set'))}
          onPress={() => router.navigate('/set-location')}
          className="max-w-full justify-end self-start"
        >
          <View className="flex-row items-center gap-1">
            <Icon
              name={location.origin?.isSimulated ? 'location' : 'navigate'}
              color="primary"
              size={14}
            />
            <Text variant="label" color="primary" isBold>
              {location.name}
            </Text>
            <Icon name="chevron-down" color="primary" size={14} />
          </View>
        </Touchable>
        <Text role="heading" variant="display">
          {radius.isDefault
            ? t('nearby.defaultTitle')
            : t('nearby.radiusTitle', { distance: formatDistance(radius.radiusM) })}
        </Text>
      </View>
      {accessory}
    </View>
  );
}
