import fc from 'fast-check';
import { buildPlace } from '../../test/factories';
import {
  addDays,
  getLocalTime,
  MINUTES_PER_DAY,
  MINUTES_PER_WEEK,
  MS_PER_DAY,
  MS_PER_MINUTE,
} from '../calendar';
import { getOpenStatus } from './open-status';
import { clipPeriod } from './schedule';

const RUN_OPTIONS = { seed: 20_270_208, numRuns: 5000 };

const clockChangeArbitrary = fc.constantFrom(
  { timezone: 'Europe/Lisbon', at: '2027-03-28T01:00Z' },
  { timezone: 'Europe/Berlin', at: '2027-10-31T01:00Z' },
  { timezone: 'America/New_York', at: '2027-03-14T07:00Z' },
  { timezone: 'America/New_York', at: '2027-11-07T06:00Z' },
  // Changes at midnight.
  { timezone: 'America/Santiago', at: '2027-04-04T03:00Z' },
  { timezone: 'America/Santiago', at: '2027-09-05T04:00Z' },
  // Changes by 30 minutes.
  { timezone: 'Australia/Lord_Howe', at: '2027-04-03T15:00Z' },
  { timezone: 'Pacific/Auckland', at: '2027-09-25T14:00Z' },
  // Never changes, and has a fractional offset.
  { timezone: 'Asia/Kathmandu', at: '2027-02-07T00:00Z' },
);

// Clocks change early on Sunday, so half of the periods open around that time.
const periodArbitrary = fc
  .record({
    openMinute: fc.oneof(
      fc.nat(MINUTES_PER_WEEK - 1),
      fc
        .integer({ min: -120, max: 240 })
        .map((minute) => (minute + MINUTES_PER_WEEK) % MINUTES_PER_WEEK),
    ),
    duration: fc.oneof(
      fc.integer({ min: 1, max: 180 }),
      fc.integer({ min: 1, max: 4 * MINUTES_PER_DAY }),
    ),
  })
  .map(({ openMinute, duration }) => ({ openMinute, closeMinute: openMinute + duration }));

const scenarioArbitrary = fc
  .record({
    clockChange: clockChangeArbitrary,
    offsetMs: fc.oneof(
      fc.integer({ min: -180 * MS_PER_MINUTE, max: 180 * MS_PER_MINUTE }),
      fc.integer({ min: -8 * MS_PER_DAY, max: 2 * MS_PER_DAY }),
    ),
    regularPeriods: fc.array(periodArbitrary, { maxLength: 8 }),
    datedPeriods: fc.option(fc.array(periodArbitrary, { maxLength: 8 }), { freq: 2 }),
    ageInDays: fc.nat(8),
  })
  .map(({ clockChange: { timezone, at }, offsetMs, regularPeriods, datedPeriods, ageInDays }) => {
    const now = new Date(Date.parse(at) + offsetMs);
    const currentPeriods = datedPeriods && {
      startDate: addDays(getLocalTime(now, timezone).date, -ageInDays),
      periods: datedPeriods.map((period) => clipPeriod(period, 0, MINUTES_PER_WEEK)),
      specialDates: [],
    };
    const place = buildPlace({ timezone, regularPeriods, currentPeriods, openNow: null });
    return { place, now, status: getOpenStatus(place, now) };
  });

it('keeps the state constant until nextChangeAt', () => {
  const fractionArbitrary = fc.oneof(
    fc.constant(1),
    fc.nat(1000).map((value) => value / 1000),
  );

  fc.assert(
    fc.property(scenarioArbitrary, fractionArbitrary, ({ place, now, status }, fraction) => {
      const endMs = status.nextChangeAt?.getTime() ?? now.getTime() + 7 * MS_PER_DAY;
      const sampledAt = new Date(now.getTime() + fraction * (endMs - 1 - now.getTime()));

      expect(getOpenStatus(place, sampledAt).state).toBe(status.state);
    }),
    RUN_OPTIONS,
  );
});

it('changes the state at nextChangeAt', () => {
  fc.assert(
    fc.property(scenarioArbitrary, ({ place, status: { state, nextChangeAt } }) => {
      fc.pre(nextChangeAt !== null);

      expect(getOpenStatus(place, nextChangeAt).state).not.toBe(state);
    }),
    RUN_OPTIONS,
  );
});
