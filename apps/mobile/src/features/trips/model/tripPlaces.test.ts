import { buildPlace, buildTrip } from '../../../../test/factories';
import { addTripPlace, removeTripPlace, restoreTripPlace } from './tripPlaces';

const firstPlace = buildPlace({ id: 'first' });
const trip = buildTrip([firstPlace, buildPlace({ id: 'second' })], {
  visits: [
    { placeId: 'first', date: '2027-04-05' },
    { placeId: 'second', date: '2027-04-05' },
    { placeId: 'first', date: '2027-04-06' },
  ],
});

it('restores a removed place and its visits at their original indexes', () => {
  expect(restoreTripPlace(removeTripPlace(trip, 'first'), firstPlace, trip)).toEqual(trip);
});

it('keeps a place that was added between the removal and its undo', () => {
  const changedTrip = addTripPlace(removeTripPlace(trip, 'first'), buildPlace({ id: 'third' }));

  expect(restoreTripPlace(changedTrip, firstPlace, trip).savedPlaceIds).toEqual([
    'first',
    'second',
    'third',
  ]);
});
