import {
  addDays,
  countDaysBetween,
  getInstant,
  getLocalTime,
  getWeekday,
  listDates,
} from './calendar';

it.each([
  ['2027-12-31', 1, '2028-01-01'],
  ['2028-03-01', -1, '2028-02-29'],
])('addDays(%s, %d) returns %s', (date, dayCount, expectedDate) => {
  expect(addDays(date, dayCount)).toBe(expectedDate);
});

it('counts whole days across a daylight-saving change', () => {
  expect(countDaysBetween('2027-03-27', '2027-03-29')).toBe(2);
});

it('lists both ends of a date range', () => {
  expect(listDates('2027-04-05', '2027-04-07')).toEqual(['2027-04-05', '2027-04-06', '2027-04-07']);
});

it('numbers Monday as weekday 1', () => {
  expect(getWeekday('2027-04-05')).toBe(1);
});

it("returns the date and minute on the zone's wall clock", () => {
  expect(getLocalTime(new Date('2027-02-08T19:00Z'), 'Asia/Tokyo')).toEqual({
    date: '2027-02-09',
    minuteOfDay: 4 * 60,
  });
});

it.each([
  ['an ordinary', '2027-02-08', '2027-02-08T02:30+01:00'],
  ['a skipped', '2027-03-28', '2027-03-28T03:30+02:00'],
  ['the first summer', '2027-03-29', '2027-03-29T02:30+02:00'],
  ['a repeated', '2027-10-31', '2027-10-31T02:30+02:00'],
])('resolves %s 02:30 in Berlin to an instant', (_description, date, expectedInstant) => {
  expect(getInstant({ date, minuteOfDay: 150 }, 'Europe/Berlin')).toEqual(
    new Date(expectedInstant),
  );
});
