import { getDayHours } from '@hereabouts/shared/opening-hours';
import type { TFunction } from 'i18next';
import type { Formatters } from '../../../i18n/createFormatters';
import { buildPlaceUrl } from '../../../utils/mapUrls';
import type { Plan, PlanDay } from './plan';

function formatDay({ date, stops }: PlanDay, { formatDate, formatDayHours }: Formatters): string {
  const stopLines = stops.flatMap(({ place }, index) => [
    `${index + 1}. ${place.name} (${formatDayHours(getDayHours(place, date))})`,
    buildPlaceUrl(place),
  ]);
  return [formatDate(date, 'weekdayDayMonth'), ...stopLines].join('\n');
}

export function formatPlanText(
  title: string,
  plan: Plan,
  t: TFunction,
  formatters: Formatters,
): string {
  const sections = plan.days
    .filter(({ stops }) => stops.length > 0)
    .map((day) => formatDay(day, formatters));
  if (plan.unscheduledPlaces.length > 0) {
    const placeLines = plan.unscheduledPlaces.flatMap((place) => [
      place.name,
      buildPlaceUrl(place),
    ]);
    sections.push([t('plan.unscheduled'), ...placeLines].join('\n'));
  }
  return [title, ...sections].join('\n\n');
}
