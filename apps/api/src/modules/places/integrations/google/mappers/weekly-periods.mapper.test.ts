import { buildPeriod } from '@hereabouts/shared/test/factories';
import { buildGooglePeriod } from '../../../../../../test/support/google-fixtures';
import { mapWeeklyPeriods } from './weekly-periods.mapper';

describe('mapWeeklyPeriods', () => {
  it.each([
    ['Sun 09:00', 'Sun 17:30', 540, 1050],
    ['Mon 19:00', 'Tue 02:00', 2580, 3000],
    ['Sat 22:00', 'Sun 00:00', 9960, 10_080],
    ['Sat 22:00', 'Sun 03:00', 9960, 10_260],
    ['Thu 07:00', 'Mon 00:00', 6180, 11_520],
    ['Sun 00:00', undefined, 0, 10_080],
  ])('maps %s until %s to minutes %d until %d', (open, close, openMinute, closeMinute) => {
    const periods = mapWeeklyPeriods([buildGooglePeriod(open, close)]);

    expect(periods).toEqual([{ openMinute, closeMinute }]);
  });

  it('sorts periods by opening time', () => {
    const periods = mapWeeklyPeriods([
      buildGooglePeriod('Mon 19:00', 'Mon 23:00'),
      buildGooglePeriod('Mon 12:00', 'Mon 15:00'),
    ]);

    expect(periods).toEqual([
      buildPeriod('Mon 12:00', 'Mon 15:00'),
      buildPeriod('Mon 19:00', 'Mon 23:00'),
    ]);
  });

  it('returns null without periods', () => {
    expect(mapWeeklyPeriods([])).toBeNull();
  });
});
