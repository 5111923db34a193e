import {
  calculateDistanceM,
  type Coordinates,
  estimateTravelMinutes,
} from '@hereabouts/shared/geo';
import {
  type ArrivalWarning,
  getArrivalWarning,
  type PlaceHours,
} from '@hereabouts/shared/opening-hours';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { useSetting } from '../../hooks/useSetting';
import { useLocale } from '../../i18n/LocaleProvider';
import type { Tone } from '../../theme/theme';
import { joinWithDots } from '../../utils/text';
import type { IconName } from '../ui/Icon';

/** The point from which distances are measured. */
export interface Origin extends Coordinates {
  isSimulated: boolean;
}

interface ArrivalNotice {
  message: string;
  tone: Tone;
  icon?: IconName;
}

interface TravelSummary {
  /** Example: "420 m · ~5 min". */
  text: string;
  icon: IconName;
  arrivalNotice: ArrivalNotice | null;
}

function describeWarning(warning: ArrivalWarning, t: TFunction): ArrivalNotice {
  switch (warning.kind) {
    case 'closesBeforeArrival':
      return { message: t('arrival.closesBeforeArrival'), tone: 'danger' };
    case 'opensByArrival':
      return { message: t('arrival.opensByArrival'), tone: 'success', icon: 'checkmark-circle' };
    case 'closesSoonAfterArrival':
      return {
        message: t('arrival.closesSoonAfterArrival', { minutes: warning.minutesAfterArrival }),
        tone: 'warning',
      };
    case 'kitchenClosesBeforeArrival':
    case 'kitchenClosed':
      return { message: t(`arrival.${warning.kind}`), tone: 'warning' };
  }
}

export function useTravelSummary(
  place: Coordinates & PlaceHours,
  origin: Origin | null,
): TravelSummary | null {
  const { t } = useTranslation();
  const { formatDistance } = useLocale();
  const [travelMode] = useSetting('travelMode');
  const now = useNow();
  if (!origin) {
    return null;
  }

  const distanceM = calculateDistanceM(origin, place);
  const minutes = estimateTravelMinutes(distanceM, travelMode);
  const warning =
    minutes === null || origin.isSimulated ? null : getArrivalWarning(place, now, minutes);
  return {
    text: joinWithDots(
      formatDistance(distanceM),
      minutes !== null && t('units.travelMinutes', { minutes }),
    ),
    icon: travelMode === 'walk' ? 'walk-outline' : 'car-outline',
    arrivalNotice: warning && describeWarning(warning, t),
  };
}
