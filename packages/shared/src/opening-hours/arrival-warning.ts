import { MS_PER_MINUTE } from '../calendar';
import { getOpenStatus, getScheduledStatus } from './open-status';
import type { PlaceHours } from './schedule';

export type ArrivalWarning =
  | {
      kind:
        'closesBeforeArrival' | 'opensByArrival' | 'kitchenClosesBeforeArrival' | 'kitchenClosed';
    }
  | { kind: 'closesSoonAfterArrival'; minutesAfterArrival: number };

const CLOSING_SOON_MINUTES = 30;

function isKitchenClosed(place: PlaceHours, instant: Date): boolean {
  const kitchen: PlaceHours = {
    timezone: place.timezone,
    businessStatus: place.businessStatus,
    regularPeriods: place.kitchenPeriods ?? null,
  };
  return getScheduledStatus(kitchen, instant).state === 'closed';
}

/** Returns what someone who leaves now should know, or null when the badge says it all. */
export function getArrivalWarning(
  place: PlaceHours,
  now: Date,
  travelMinutes: number,
): ArrivalWarning | null {
  const currentStatus = getOpenStatus(place, now);
  // The periods predict nothing while the business status or the provider contradicts them.
  if (currentStatus.state !== getScheduledStatus(place, now).state) {
    return null;
  }

  const arrivesAt = new Date(now.getTime() + travelMinutes * MS_PER_MINUTE);
  const arrivalStatus = getScheduledStatus(place, arrivesAt);
  if (currentStatus.state === 'open' && arrivalStatus.state === 'closed') {
    return { kind: 'closesBeforeArrival' };
  }
  if (arrivalStatus.state !== 'open') {
    return null;
  }
  if (currentStatus.state === 'closed') {
    return { kind: 'opensByArrival' };
  }
  if (isKitchenClosed(place, arrivesAt)) {
    return { kind: isKitchenClosed(place, now) ? 'kitchenClosed' : 'kitchenClosesBeforeArrival' };
  }
  if (!arrivalStatus.nextChangeAt) {
    return null;
  }
  const minutesAfterArrival = Math.ceil(
    (arrivalStatus.nextChangeAt.getTime() - arrivesAt.getTime()) / MS_PER_MINUTE,
  );
  return minutesAfterArrival <= CLOSING_SOON_MINUTES
    ? { kind: 'closesSoonAfterArrival', minutesAfterArrival }
    : null;
}
