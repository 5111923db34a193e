import {
  convertToEpochMinute,
  convertToWallMinute,
  isSupportedTimezone,
  MINUTES_PER_DAY,
  MS_PER_MINUTE,
} from '../time-zone';
import { hasKnownHoursAt, listOpenPeriods, mergePeriods, type PlaceHours } from './schedule';

export type OpenState = 'open' | 'closed' | 'unknown' | 'temporarilyClosed' | 'permanentlyClosed';

export interface OpenStatus {
  state: OpenState;
  /** The next opening or closing. Null when the hours show none, as for a place open 24/7. */
  nextChangeAt: Date | null;
}

const OPEN_NOW_LIFETIME_MS = 5 * MS_PER_MINUTE;
// Covers the seven dated days and one whole regular week after them.
const LOOKAHEAD_MINUTES = 15 * MINUTES_PER_DAY;

/** Evaluates the periods alone, ignoring the business status and the provider's `openNow`. */
export function getScheduledStatus(place: PlaceHours, instant: Date): OpenStatus {
  const { timezone } = place;
  const wallMinute = convertToWallMinute(instant, timezone);
  if (!isSupportedTimezone(timezone) || !hasKnownHoursAt(place, wallMinute)) {
    return { state: 'unknown', nextChangeAt: null };
  }

  // Comparing epoch minutes keeps a place from reopening when the clocks go back.
  const epochMinute = instant.getTime() / MS_PER_MINUTE;
  const lastWallMinute = wallMinute + LOOKAHEAD_MINUTES;
  const period = mergePeriods(
    listOpenPeriods(place, wallMinute - MINUTES_PER_DAY, lastWallMinute).map((wallPeriod) => ({
      openMinute: convertToEpochMinute(wallPeriod.openMinute, timezone),
      closeMinute: convertToEpochMinute(wallPeriod.closeMinute, timezone),
    })),
  ).find(({ closeMinute }) => closeMinute > epochMinute);

  if (!period) {
    return { state: 'closed', nextChangeAt: null };
  }
  if (period.openMinute > epochMinute) {
    return { state: 'closed', nextChangeAt: new Date(period.openMinute * MS_PER_MINUTE) };
  }
  const closesAt = new Date(period.closeMinute * MS_PER_MINUTE);
  const closeWallMinute = convertToWallMinute(closesAt, timezone);
  const isTruncated = closeWallMinute >= lastWallMinute || !hasKnownHoursAt(place, closeWallMinute);
  return { state: 'open', nextChangeAt: isTruncated ? null : closesAt };
}

/** Returns the state from `openNow`, or null when it is absent, old or past a period boundary. */
function getProviderState(place: PlaceHours, now: Date): OpenState | null {
  if (typeof place.openNow !== 'boolean' || !place.fetchedAt) {
    return null;
  }
  const fetchedAt = new Date(place.fetchedAt);
  // The phone's clock can be behind the server's.
  if (Math.abs(now.getTime() - fetchedAt.getTime()) >= OPEN_NOW_LIFETIME_MS) {
    return null;
  }
  const { nextChangeAt } = getScheduledStatus(place, fetchedAt);
  if (nextChangeAt && nextChangeAt <= now) {
    return null;
  }
  return place.openNow ? 'open' : 'closed';
}

/** Applies, in order: the business status, a fresh `openNow`, dated periods, regular periods. */
export function getOpenStatus(place: PlaceHours, now: Date): OpenStatus {
  if (place.businessStatus !== 'operational') {
    return { state: place.businessStatus, nextChangeAt: null };
  }
  const scheduledStatus = getScheduledStatus(place, now);
  const providerState = getProviderState(place, now);
  if (providerState && providerState !== scheduledStatus.state) {
    return { state: providerState, nextChangeAt: null };
  }
  return scheduledStatus;
}
