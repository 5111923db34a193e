import type { Coordinates } from '@hereabouts/shared/geo';
// The default data set merges zones with equal rules, and returns Asia/Riyadh for Nairobi.
import { find as findTimezones } from 'geo-tz/all';
import { IANAZone } from 'luxon';

/** Returns `reportedTimezone` if it is a known IANA zone, otherwise the zone at the coordinates. */
export function resolveTimezone({ lat, lng }: Coordinates, reportedTimezone?: string): string {
  if (reportedTimezone && IANAZone.create(reportedTimezone).isValid) {
    return reportedTimezone;
  }
  return findTimezones(lat, lng)[0] ?? 'UTC';
}
