import { parseHours } from './parse-hours';
import { formatWeeklyHours } from './weekly-hours';

describe('formatWeeklyHours', () => {
  it.each([
    ['Mon 12:00-15:00,19:00-22:30', 'Monday: 12:00–15:00, 19:00–22:30'],
    ['Mon 20:00-02:00', 'Monday: 20:00–02:00'],
    ['Tue 09:00-17:00', 'Monday: Closed'],
    ['24/7', 'Monday: Open 24 hours'],
  ])('starts the week of "%s" with "%s"', (hours, expectedLine) => {
    const lines = formatWeeklyHours(parseHours(hours));

    expect(lines[0]).toBe(expectedLine);
  });

  it('lists a multi-day period on each of its days', () => {
    const lines = formatWeeklyHours(parseHours('Fri 22:00-Sun 08:00'));

    expect(lines.slice(-3)).toEqual([
      'Friday: 22:00–00:00',
      'Saturday: Open 24 hours',
      'Sunday: 00:00–08:00',
    ]);
  });
});
