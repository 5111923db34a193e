import { buildPeriod } from '@hereabouts/shared/test/factories';
import { parseHours } from './parse-hours';

describe('parseHours', () => {
  it.each([
    ['Mon 09:00-17:00', [buildPeriod('Mon 09:00', 'Mon 17:00')]],
    ['Sat 20:00-02:00', [buildPeriod('Sat 20:00', 'Sun 02:00')]],
    ['Fri 22:00-Sun 08:00', [buildPeriod('Fri 22:00', 'Sun 08:00')]],
    ['24/7', [{ openMinute: 0, closeMinute: 10_080 }]],
    [
      'Tue 12:00-15:00,19:00-22:00',
      [buildPeriod('Tue 12:00', 'Tue 15:00'), buildPeriod('Tue 19:00', 'Tue 22:00')],
    ],
    [
      'Sat-Sun 09:00-13:00',
      [buildPeriod('Sun 09:00', 'Sun 13:00'), buildPeriod('Sat 09:00', 'Sat 13:00')],
    ],
    [
      'Mon 09:00-17:00; Wed 10:00-14:00',
      [buildPeriod('Mon 09:00', 'Mon 17:00'), buildPeriod('Wed 10:00', 'Wed 14:00')],
    ],
  ])('parses "%s"', (hours, expectedPeriods) => {
    expect(parseHours(hours)).toEqual(expectedPeriods);
  });

  it.each([
    ['daily', 'received "daily"'],
    ['Lun 09:00-17:00', 'received "Lun"'],
    ['Mon 9-17', 'received "9-17"'],
  ])('names the invalid part of "%s"', (hours, expectedMessage) => {
    expect(() => parseHours(hours)).toThrow(expectedMessage);
  });
});
