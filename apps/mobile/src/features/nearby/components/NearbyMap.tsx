import { getOpenStatus } from '@hereabouts/shared/opening-hours';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MapCard } from '../../../components/place/MapCard';
import { OPEN_STATE_TONES } from '../../../components/place/usePlaceStatus';
import { useNow } from '../../../hooks/useNow';
import { TONES } from '../../../theme/theme';
import { useTheme } from '../../../theme/ThemeProvider';
import { openPlace } from '../../../utils/navigation';
import { joinWithCommas } from '../../../utils/text';
import type { NearbySearch } from '../hooks/useNearbySearch';

export function NearbyMap({
  search: { places, location, radius },
}: {
  search: NearbySearch;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const now = useNow();
  if (!location.searchCenter) {
    return null;
  }

  const pins = places.map((place) => {
    const { state } = getOpenStatus(place, now);
    const { id, name, lat, lng } = place;
    const color = colors[TONES[OPEN_STATE_TONES[state]].foreground];
    return { id, lat, lng, color, label: joinWithCommas(name, t(`status.state.${state}`)) };
  });

  return (
    <MapCard
      center={location.searchCenter}
      radiusM={radius.radiusM}
      pins={pins}
      showsUserLocation={!location.origin?.isSimulated}
      onPinPress={openPlace}
    />
  );
}
