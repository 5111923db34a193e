import { buildPeriod, buildTokyoPlace, buildTrip } from '../../../../test/factories';
import { findNearestOpenDate } from './visits';

const openMondayAndThursday = buildTokyoPlace({
  regularPeriods: [buildPeriod('Mon 11:00', 'Mon 22:00'), buildPeriod('Thu 11:00', 'Thu 22:00')],
});

it.each([
  ['2027-04-06', '2027-04-05'],
  ['2027-04-07', '2027-04-08'],
])('finds the open day nearest to %s', (closedDate, expectedDate) => {
  expect(findNearestOpenDate(buildTrip(), openMondayAndThursday, closedDate, '2027-02-08')).toBe(
    expectedDate,
  );
});

it('skips an open day that is over', () => {
  const today = '2027-04-06';

  expect(findNearestOpenDate(buildTrip(), openMondayAndThursday, '2027-04-06', today)).toBe(
    '2027-04-08',
  );
});

it('skips an open day that already has a visit to the place', () => {
  const place = buildTokyoPlace();
  const trip = buildTrip([place], { visits: [{ placeId: place.id, date: '2027-04-06' }] });

  expect(findNearestOpenDate(trip, place, '2027-04-05', '2027-02-08')).toBe('2027-04-07');
});
