import { calculateDistanceM } from '@hereabouts/shared/geo';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../../hooks/useNow';
import { useLocale } from '../../../i18n/LocaleProvider';
import type { PlaceSummary } from '../../../stores/placeSummary';
import type { Trip } from '../../../stores/tripsStore';
import type { DateRange } from '../model/tripDates';
import { findTripHotel } from '../model/tripPlaces';

interface TripFormatters {
  formatDateRange: (range: DateRange) => string;
  /** Example: "1.2 km from the centre". */
  formatTripDistance: (trip: Trip, place: PlaceSummary) => string;
}

export function useTripFormatters(): TripFormatters {
  const { t } = useTranslation();
  const { formatDate, formatDistance } = useLocale();
  const currentYear = String(useNow().getFullYear());

  return {
    formatDateRange({ startDate, endDate }) {
      const isThisYear = startDate.startsWith(currentYear) && endDate.startsWith(currentYear);
      const style = isThisYear ? 'dayMonth' : 'dayMonthYear';
      const end = formatDate(endDate, style);
      return startDate === endDate
        ? end
        : t('dates.range', { start: formatDate(startDate, style), end });
    },
    formatTripDistance(trip, place) {
      const hotel = findTripHotel(trip);
      if (!hotel || hotel.id === place.id) {
        return t('trips.distanceFromCentre', {
          distance: formatDistance(calculateDistanceM(trip, place)),
        });
      }
      return t('trips.distanceFromPlace', {
        distance: formatDistance(calculateDistanceM(hotel, place)),
        name: hotel.name,
      });
    },
  };
}
