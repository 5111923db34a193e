import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { Origin } from '../../../components/place/useTravelSummary';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import type { PlaceSummary } from '../../../stores/placeSummary';
import { useStores } from '../../../stores/StoresContext';
import { SavedPlaceRow } from '../../offline/components/SavedPlaceRow';
import { removeSavedPlace } from '../model/removals';

const SWIPE_THRESHOLD = 96;

function renderRemoveIndicator(): ReactNode {
  return (
    <View className="flex-1 items-end justify-center bg-dangerContainer px-6">
      <Icon name="trash-outline" color="danger" size={24} />
    </View>
  );
}

interface RemovableSavedRowProps {
  place: PlaceSummary;
  origin: Origin | null;
}

export const RemovableSavedRow = memo(function RemovableSavedRow({
  place,
  origin,
}: RemovableSavedRowProps): ReactNode {
  const { t } = useTranslation();
  const stores = useStores();
  const removePlace = (): void => removeSavedPlace(stores, place.id);
  return (
    <Card>
      {/* Without the key, a recycled row would keep the swipe offset of the removed place. */}
      <Swipeable
        key={place.id}
        rightThreshold={SWIPE_THRESHOLD}
        renderRightActions={renderRemoveIndicator}
        onSwipeableOpen={removePlace}
      >
        <View className="bg-surface">
          <SavedPlaceRow
            place={place}
            origin={origin}
            accessibilityActions={[{ name: 'remove', label: t('common.remove') }]}
            onAccessibilityAction={removePlace}
          />
        </View>
      </Swipeable>
    </Card>
  );
});
