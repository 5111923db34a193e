import { buildPeriod, buildTokyoPlace, buildTrip } from '../../../../test/factories';
import { findNearestOpenDate, moveVisit } from './visits';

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

it('does not duplicate a visit that is moved to a day which has the same place', () => {
  const mondayVisit = { placeId: 'ramen', date: '2027-04-05' };
  const tuesdayVisit = { placeId: 'ramen', date: '2027-04-06' };
  const trip = buildTrip([buildTokyoPlace()], { visits: [mondayVisit, tuesdayVisit] });

  expect(moveVisit(trip, mondayVisit, '2027-04-06').visits).toEqual([tuesdayVisit]);
});
