import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { type AccessibilityProps, View } from 'react-native';
import { getCategoryIcon } from '../../../components/place/categoryIcons';
import { ThumbnailRow } from '../../../components/place/ThumbnailRow';
import { usePlaceStatus } from '../../../components/place/usePlaceStatus';
import { type Origin, useTravelSummary } from '../../../components/place/useTravelSummary';
import { Badge } from '../../../components/ui/Badge';
import { Text } from '../../../components/ui/Text';
import { useBuildPhotoUrl } from '../../../hooks/useBuildPhotoUrl';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { findSearchResult } from '../../../queries/usePlaceSearchQuery';
import type { PlaceSummary } from '../../../stores/placeSummary';
import { openPlace } from '../../../utils/navigation';
import { joinWithCommas } from '../../../utils/text';
import { useFeatureGate } from '../../subscription/hooks/useFeatureGate';
import { useOfflineCopy } from '../hooks/useOfflineCopy';

interface SavedPlaceRowProps extends Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  place: PlaceSummary;
  origin: Origin | null;
}

/** Shows a saved place from the data that is already on the phone, without an API request. */
export function SavedPlaceRow({
  place: summary,
  origin,
  ...accessibilityProps
}: SavedPlaceRowProps): ReactNode {
  const buildPhotoUrl = useBuildPhotoUrl();
  const isOffline = useIsOffline();
  const { isLocked } = useFeatureGate('offline');
  const offlineCopy = useOfflineCopy(summary.id);
  const searchResult = findSearchResult(useQueryClient(), summary.id);
  const fullPlace = searchResult ?? offlineCopy?.details.place;
  const status = usePlaceStatus(fullPlace ?? summary);
  const travel = useTravelSummary(summary, origin);

  const rowProps = {
    ...accessibilityProps,
    title: summary.name,
    placeholderIcon: getCategoryIcon(summary.categories[0]),
    onPress: () => openPlace(summary.id),
  };
  if (isOffline && isLocked) {
    return <ThumbnailRow {...rowProps} photoUri={undefined} />;
  }

  const coverPhotoRef = searchResult?.photoRefs[0];
  return (
    <ThumbnailRow
      {...rowProps}
      subtitle={fullPlace?.address}
      photoUri={offlineCopy?.photoUris[0] ?? (coverPhotoRef && buildPhotoUrl(coverPhotoRef))}
      spokenText={joinWithCommas(status.spokenLabel, travel?.text)}
    >
      <View className="mt-0.5 flex-row flex-wrap items-center gap-x-2">
        <Badge label={status.label} tone={status.tone} hasDot />
        <Text variant="label" color="textMuted">
          {travel?.text ?? status.nextChange}
        </Text>
      </View>
    </ThumbnailRow>
  );
}
