import { buildGoogleDate, buildGooglePeriod } from '../../../../../../test/support/google-fixtures';
import type { GoogleHours } from '../google-schemas';
import { mapCurrentPeriods } from './current-periods.mapper';

function buildHours(overrides: Partial<GoogleHours>): GoogleHours {
  return { openNow: false, periods: [], specialDays: [], ...overrides };
}

describe('mapCurrentPeriods', () => {
  it('counts sorted periods from the request date when the place is closed on it', () => {
    const hours = buildHours({
      periods: [
        buildGooglePeriod('2027-02-10 19:00', '2027-02-11 02:00'),
        buildGooglePeriod('2027-02-09 09:00', '2027-02-09 17:00'),
      ],
      specialDays: [{ date: buildGoogleDate('2027-02-09') }],
    });

    expect(mapCurrentPeriods(hours, '2027-02-08')).toEqual({
      startDate: '2027-02-08',
      periods: [
        { openMinute: 1980, closeMinute: 2460 },
        { openMinute: 4020, closeMinute: 4440 },
      ],
      specialDates: ['2027-02-09'],
    });
  });

  it.each([
    ['2027-02-14 23:59 truncated', 10_080],
    ['2027-02-14 23:59', 10_079],
    ['2027-02-15 02:00', 10_080],
  ])('maps the closing time %s to minute %d', (close, closeMinute) => {
    const hours = buildHours({ periods: [buildGooglePeriod('2027-02-08 00:00', close)] });

    expect(mapCurrentPeriods(hours, '2027-02-08')?.periods).toEqual([
      { openMinute: 0, closeMinute },
    ]);
  });

  it.each(['2027-02-07', '2027-02-09', '2028-06-01'])(
    "keeps Google's window when the request date is %s",
    (requestDate) => {
      const hours = buildHours({
        periods: [
          buildGooglePeriod('2027-02-08 09:00', '2027-02-08 17:00'),
          buildGooglePeriod('2027-02-14 09:00', '2027-02-15 00:00'),
        ],
      });

      expect(mapCurrentPeriods(hours, requestDate)?.startDate).toBe('2027-02-08');
    },
  );

  it.each([
    ['the place is open now', true, '2027-02-08 00:00'],
    ['its opening is truncated', false, '2027-02-08 00:00 truncated'],
  ])('starts on the date of the first period when %s', (_description, openNow, open) => {
    const hours = buildHours({ openNow, periods: [buildGooglePeriod(open, '2027-02-08 02:00')] });

    expect(mapCurrentPeriods(hours, '2027-02-07')?.startDate).toBe('2027-02-08');
  });

  it('ends on the last date that Google names when the start is ambiguous', () => {
    const hours = buildHours({
      periods: [buildGooglePeriod('2027-02-12 09:00', '2027-02-12 17:00')],
    });

    expect(mapCurrentPeriods(hours, '2028-06-01')).toMatchObject({
      startDate: '2027-02-06',
      periods: [{ openMinute: 9180, closeMinute: 9660 }],
    });
  });

  it('returns a closed week when special days explain the missing periods', () => {
    const hours = buildHours({ specialDays: [{ date: buildGoogleDate('2027-02-08') }] });

    expect(mapCurrentPeriods(hours, '2027-02-08')?.periods).toEqual([]);
  });

  it.each([
    ['no periods', []],
    ['a period without dates', [buildGooglePeriod('Mon 09:00', 'Mon 17:00')]],
    ['a period without a closing time', [buildGooglePeriod('2027-02-08 00:00')]],
  ])('returns null for %s', (_description, periods) => {
    expect(mapCurrentPeriods(buildHours({ periods }), '2027-02-08')).toBeNull();
  });
});
