import { MINUTES_PER_DAY, MINUTES_PER_WEEK } from '@hereabouts/shared/calendar';
import { buildCurrentPeriods } from './current-periods';
import { parseHours } from './parse-hours';

const SUNDAY = '2027-02-07';
const TUESDAY = '2027-02-09';
const WEDNESDAY = '2027-02-10';

function getMinute(dayIndex: number, hour: number): number {
  return dayIndex * MINUTES_PER_DAY + hour * 60;
}

describe('buildCurrentPeriods', () => {
  it('counts minutes from the start date', () => {
    const { periods } = buildCurrentPeriods(parseHours('Mon-Tue 09:00-17:00'), TUESDAY);

    expect(periods).toEqual([
      { openMinute: getMinute(0, 9), closeMinute: getMinute(0, 17) },
      { openMinute: getMinute(6, 9), closeMinute: getMinute(6, 17) },
    ]);
  });

  it('clips an overnight period at both ends of the seven days', () => {
    const { periods } = buildCurrentPeriods(parseHours('Sat 20:00-02:00'), SUNDAY);

    expect(periods).toEqual([
      { openMinute: 0, closeMinute: getMinute(0, 2) },
      { openMinute: getMinute(6, 20), closeMinute: MINUTES_PER_WEEK },
    ]);
  });

  it('returns one period for a place that never closes', () => {
    const { periods } = buildCurrentPeriods(parseHours('24/7'), TUESDAY);

    expect(periods).toEqual([{ openMinute: 0, closeMinute: MINUTES_PER_WEEK }]);
  });

  it.each([
    ['10:00-13:00', [{ openMinute: getMinute(1, 10), closeMinute: getMinute(1, 13) }]],
    [null, []],
  ])('replaces the regular hours with holiday times of %s', (times, expectedPeriods) => {
    const regularPeriods = parseHours('Wed 09:00-17:00');

    const currentPeriods = buildCurrentPeriods(regularPeriods, TUESDAY, { weekday: 'Wed', times });

    expect(currentPeriods).toEqual({
      startDate: TUESDAY,
      periods: expectedPeriods,
      specialDates: [WEDNESDAY],
    });
  });
});
