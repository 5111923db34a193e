import { addDays, type CalendarDate, DAYS_PER_WEEK, listDates } from '@hereabouts/shared/calendar';
import { type DayHours, getDayHours, type PlaceHours } from '@hereabouts/shared/opening-hours';
import { countTripDays, type DateRange } from './tripDates';

export function isSummarizedByWeekday(range: DateRange): boolean {
  return countTripDays(range) > DAYS_PER_WEEK;
}

/** Above a week, each of the first seven dates stands for its weekday and has the usual hours. */
export function listTripDayHours(
  place: PlaceHours,
  range: DateRange,
): { date: CalendarDate; hours: DayHours }[] {
  const isByWeekday = isSummarizedByWeekday(range);
  const lastDate = isByWeekday ? addDays(range.startDate, DAYS_PER_WEEK - 1) : range.endDate;
  const placeHours = isByWeekday ? { ...place, currentPeriods: null } : place;
  return listDates(range.startDate, lastDate).map((date) => ({
    date,
    hours: getDayHours(placeHours, date),
  }));
}

export function usesRegularHours(places: PlaceHours[], range: DateRange): boolean {
  return places.some((place) =>
    listTripDayHours(place, range).some(
      ({ hours }) => hours.isRegular && hours.state !== 'unknown',
    ),
  );
}
