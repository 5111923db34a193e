import { screen } from '@testing-library/react-native';
import { buildPlaces, buildTrip } from '../../../../test/factories';
import { getRowTitles } from '../../../../test/queries';
import { renderApp } from '../../../../test/renderApp';

it('orders trips as now, upcoming and past, closest to today first', async () => {
  const trips = [
    ['Trip last year', '2026-06-01'],
    ['Trip in June', '2027-06-01'],
    ['Trip in January', '2027-01-01'],
    ['Trip in April', '2027-04-01'],
    ['Trip today', '2027-02-08'],
  ].map(([destinationName, date]) =>
    buildTrip([], { id: date, destinationName, startDate: date, endDate: date }),
  );

  await renderApp({ url: '/trips', trips, now: '2027-02-08T12:00Z' });

  expect(getRowTitles(/^Trip /)).toEqual([
    'Trip today',
    'Trip in April',
    'Trip in June',
    'Trip in January',
    'Trip last year',
  ]);
});

it.each([
  ['2027-03-24T12:00+09:00', 'In 12 days'],
  ['2027-04-04T00:30+09:00', 'Tomorrow'],
  ['2027-04-06T00:30+09:00', 'Day 2 of 4'],
])('at %s shows "%s" with the dates and the place count', async (now, expectedCountdown) => {
  await renderApp({ url: '/trips', trips: [buildTrip(buildPlaces(7))], now });

  expect(screen.getByRole('button', { name: /^Tokyo/ })).toHaveAccessibleName(
    `Tokyo, ${expectedCountdown}, 5 Apr – 8 Apr, 4 days, 7 places`,
  );
});

it('lists a trip in a zone that the phone does not support', async () => {
  await renderApp({ url: '/trips', trips: [buildTrip([], { timezone: 'Europe/Unsupported' })] });

  expect(screen.getByRole('heading', { name: 'Upcoming' })).toBeVisible();
});

it('makes no API request', async () => {
  const { services } = await renderApp({ url: '/trips', trips: [buildTrip(buildPlaces(2))] });

  expect(services.placesApi.searchPlaces).not.toHaveBeenCalled();
  expect(services.placesApi.getDetails).not.toHaveBeenCalled();
});
