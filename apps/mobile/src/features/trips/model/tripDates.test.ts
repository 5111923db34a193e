import { addDays } from '@hereabouts/shared/calendar';
import fc from 'fast-check';
import { buildPlace, buildPlaces, buildTrip } from '../../../../test/factories';
import { buildPlan } from './plan';
import { countTripDays, findDateRangeError, getTripPhase, rescheduleTrip } from './tripDates';

it.each([
  ['2027-04-04', 'endBeforeStart'],
  ['2027-04-05', null],
  ['2027-07-03', null],
  ['2027-07-04', 'tooLong'],
])('a trip from 5 April to %s has the error %s', (endDate, expectedError) => {
  expect(findDateRangeError({ startDate: '2027-04-05', endDate })).toBe(expectedError);
});

it.each([
  ['2027-04-04T14:59Z', 'upcoming'],
  ['2027-04-04T15:00Z', 'now'],
  ['2027-04-08T14:59Z', 'now'],
  ['2027-04-08T15:00Z', 'past'],
])('at %s, a trip to Tokyo on 5-8 April is %s', (now, expectedPhase) => {
  expect(getTripPhase(buildTrip(), new Date(now))).toBe(expectedPhase);
});

describe('rescheduleTrip', () => {
  const visits = [
    { placeId: 'A', date: '2027-04-05' },
    { placeId: 'B', date: '2027-04-06' },
    { placeId: 'C', date: '2027-04-07' },
    { placeId: 'D', date: '2027-04-08' },
  ];
  const trip = buildTrip(
    visits.map(({ placeId }) => buildPlace({ id: placeId })),
    { visits },
  );

  it('shifts visits with the start when the ranges do not overlap', () => {
    const plan = buildPlan(
      rescheduleTrip(trip, { startDate: '2027-05-10', endDate: '2027-05-11' }),
    );

    expect(plan).toMatchObject({
      days: [
        { date: '2027-05-10', stops: [{ place: { id: 'A' } }] },
        { date: '2027-05-11', stops: [{ place: { id: 'B' } }] },
      ],
      unscheduledPlaces: [{ id: 'C' }, { id: 'D' }],
    });
  });

  it('keeps the dates of visits when a day is added at the start', () => {
    expect(rescheduleTrip(trip, { startDate: '2027-04-04', endDate: '2027-04-08' }).visits).toEqual(
      visits,
    );
  });

  it('counts one shared day as an overlap', () => {
    expect(rescheduleTrip(trip, { startDate: '2027-04-08', endDate: '2027-04-11' }).visits).toEqual(
      [{ placeId: 'D', date: '2027-04-08' }],
    );
  });

  it('keeps every saved place in the plan through any sequence of date changes', () => {
    const places = buildPlaces(8);
    const placeIds = places.map(({ id }) => id);
    const rangeArbitrary = fc
      .tuple(fc.nat(200), fc.nat(89))
      .map(([startOffset, extraDayCount]) => ({
        startDate: addDays('2027-01-01', startOffset),
        endDate: addDays('2027-01-01', startOffset + extraDayCount),
      }));
    const visitsArbitrary = fc.array(fc.tuple(fc.constantFrom(...placeIds), fc.nat()));

    fc.assert(
      fc.property(
        rangeArbitrary,
        visitsArbitrary,
        fc.array(rangeArbitrary, { minLength: 1 }),
        (range, visitValues, newRanges) => {
          const randomVisits = visitValues.map(([placeId, dayIndex]) => ({
            placeId,
            date: addDays(range.startDate, dayIndex % countTripDays(range)),
          }));

          const plan = buildPlan(
            newRanges.reduce(rescheduleTrip, buildTrip(places, { ...range, visits: randomVisits })),
          );

          const scheduledPlaces = plan.days.flatMap(({ stops }) => stops.map(({ place }) => place));
          expect(
            new Set([...scheduledPlaces, ...plan.unscheduledPlaces].map(({ id }) => id)),
          ).toEqual(new Set(placeIds));
        },
      ),
      { seed: 20_270_405, numRuns: 1000 },
    );
  });
});
