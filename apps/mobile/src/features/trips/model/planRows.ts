import { type CalendarDate, DAYS_PER_WEEK } from '@hereabouts/shared/calendar';
import type { PlaceSummary } from '../../../stores/placeSummary';
import type { Plan, PlanDay, PlanStop } from './plan';

export type PlanRow = { key: string } & (
  | { kind: 'day'; day: PlanDay; lastDate?: CalendarDate }
  | { kind: 'visit'; stop: PlanStop; previousStop?: PlanStop; nextStop?: PlanStop }
  | { kind: 'unscheduledHeading' }
  | { kind: 'unscheduledPlace'; place: PlaceSummary }
);

function listVisitRows({ date, stops }: PlanDay): PlanRow[] {
  return stops.map((stop, index) => ({
    key: `${date}:${stop.place.id}`,
    kind: 'visit',
    stop,
    previousStop: stops[index - 1],
    nextStop: stops[index + 1],
  }));
}

/**
 * Flattens the plan for a virtualized list. Above a week, consecutive empty days share one heading,
 * which ends at `lastDate`, so that the places without a day stay within reach.
 */
export function listPlanRows({ days, unscheduledPlaces }: Plan): PlanRow[] {
  const rows: PlanRow[] = [];
  for (const day of days) {
    const previousRow = rows.at(-1);
    if (days.length > DAYS_PER_WEEK && day.stops.length === 0 && previousRow?.kind === 'day') {
      previousRow.lastDate = day.date;
    } else {
      rows.push({ key: day.date, kind: 'day', day }, ...listVisitRows(day));
    }
  }
  if (unscheduledPlaces.length > 0) {
    rows.push({ key: 'unscheduled', kind: 'unscheduledHeading' });
  }
  for (const place of unscheduledPlaces) {
    rows.push({ key: place.id, kind: 'unscheduledPlace', place });
  }
  return rows;
}
