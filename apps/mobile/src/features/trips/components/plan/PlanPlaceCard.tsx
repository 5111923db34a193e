import type { Place } from '@hereabouts/shared/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getCategoryIcon } from '../../../../components/place/categoryIcons';
import { ThumbnailRow } from '../../../../components/place/ThumbnailRow';
import { Card } from '../../../../components/ui/Card';
import { TextButton } from '../../../../components/ui/TextButton';
import { useBuildPhotoUrl } from '../../../../hooks/useBuildPhotoUrl';
import type { PlaceSummary } from '../../../../stores/placeSummary';
import { openPlace } from '../../../../utils/navigation';
import { joinWithCommas } from '../../../../utils/text';

interface PlanPlaceCardProps {
  tripId: string;
  place: Place | PlaceSummary;
  subtitle: string;
  warning?: ReactNode;
  controls?: ReactNode;
  onChooseDays: () => void;
}

export function PlanPlaceCard({
  tripId,
  place,
  subtitle,
  warning,
  controls,
  onChooseDays,
}: PlanPlaceCardProps): ReactNode {
  const { t } = useTranslation();
  const buildPhotoUrl = useBuildPhotoUrl();
  const coverPhotoRef = 'photoRefs' in place ? place.photoRefs[0] : undefined;
  return (
    <Card>
      <ThumbnailRow
        title={place.name}
        subtitle={
          place.businessStatus === 'operational'
            ? subtitle
            : t(`status.state.${place.businessStatus}`)
        }
        photoUri={coverPhotoRef && buildPhotoUrl(coverPhotoRef)}
        placeholderIcon={getCategoryIcon(place.categories[0])}
        onPress={() => openPlace(place.id, tripId)}
      />
      {warning}
      <View className="flex-row flex-wrap items-center border-t border-border pl-4 pr-2">
        <TextButton
          label={t('plan.chooseDays')}
          aria-label={joinWithCommas(t('plan.chooseDays'), place.name)}
          onPress={onChooseDays}
          className="grow"
        />
        {controls}
      </View>
    </Card>
  );
}
