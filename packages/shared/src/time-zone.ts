import { IANAZone, SystemZone } from 'luxon';

// An epoch minute counts minutes since 1970-01-01 00:00 UTC. A wall minute counts them since
// 1970-01-01 00:00 on a zone's wall clock, so its days are always 1,440 minutes long.

export const MS_PER_MINUTE = 60_000;
export const MINUTES_PER_DAY = 1440;

const dailyOffsetsByZone = new Map<string, Map<number, number>>();

/** An old phone lacks zones that were added or renamed since its release, such as Europe/Kyiv. */
export function isSupportedTimezone(timezone: string): boolean {
  return IANAZone.create(timezone).isValid;
}

function readOffset(epochMinute: number, timezone: string): number {
  const zone = isSupportedTimezone(timezone) ? IANAZone.create(timezone) : SystemZone.instance;
  return zone.offset(epochMinute * MS_PER_MINUTE);
}

// Each `readOffset` calls Intl, which is slow on Hermes.
function getOffsetAtDayStart(epochDay: number, timezone: string): number {
  let dailyOffsets = dailyOffsetsByZone.get(timezone);
  if (!dailyOffsets) {
    dailyOffsets = new Map();
    dailyOffsetsByZone.set(timezone, dailyOffsets);
  }
  let offset = dailyOffsets.get(epochDay);
  if (offset === undefined) {
    offset = readOffset(epochDay * MINUTES_PER_DAY, timezone);
    dailyOffsets.set(epochDay, offset);
  }
  return offset;
}

/** The two offsets differ only when a clock change is within two days of `minute`. */
function getSurroundingOffsets(
  minute: number,
  timezone: string,
): { before: number; after: number } {
  const day = Math.floor(minute / MINUTES_PER_DAY);
  return {
    before: getOffsetAtDayStart(day - 1, timezone),
    after: getOffsetAtDayStart(day + 2, timezone),
  };
}

export function convertToWallMinute(instant: Date, timezone: string): number {
  const epochMinute = Math.floor(instant.getTime() / MS_PER_MINUTE);
  const { before, after } = getSurroundingOffsets(epochMinute, timezone);
  return epochMinute + (before === after ? before : readOffset(epochMinute, timezone));
}

/** A repeated wall time resolves to its first occurrence; a skipped one moves forward by the gap. */
export function convertToEpochMinute(wallMinute: number, timezone: string): number {
  const { before, after } = getSurroundingOffsets(wallMinute, timezone);
  const isAfterClockChange =
    before !== after &&
    readOffset(wallMinute - before, timezone) === after &&
    readOffset(wallMinute - after, timezone) === after;
  return wallMinute - (isAfterClockChange ? after : before);
}
