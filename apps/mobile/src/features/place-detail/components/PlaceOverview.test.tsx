import type { Place } from '@hereabouts/shared/contract';
import { screen } from '@testing-library/react-native';
import { buildDailyPeriods, buildPeriod, offsetNorth } from '../../../../test/factories';
import { renderPlace } from '../../../../test/renderPlace';

it.each<[string, Partial<Place>]>([
  ['Open, closes 22:00', { regularPeriods: [buildPeriod('Mon 11:00', 'Mon 22:00')] }],
  ['Open, closes 02:00', { regularPeriods: [buildPeriod('Mon 11:00', 'Tue 02:00')] }],
  ['Open, closes Wed 22:00', { regularPeriods: [buildPeriod('Mon 11:00', 'Wed 22:00')] }],
  ['Closed, opens 20:00', { regularPeriods: [buildPeriod('Mon 20:00', 'Mon 23:30')] }],
  ['Closed, opens Tue 11:00', { regularPeriods: [buildPeriod('Tue 11:00', 'Tue 22:00')] }],
  ['Closed, opens 15 Feb 08:00', { regularPeriods: [buildPeriod('Mon 08:00', 'Mon 10:00')] }],
  ['Temporarily closed', { businessStatus: 'temporarilyClosed' }],
  ['Permanently closed', { businessStatus: 'permanentlyClosed' }],
  ['Hours unknown', { regularPeriods: null }],
])('shows "%s" at noon on Monday', async (expectedStatus, place) => {
  await renderPlace(place, { now: '2027-02-08T12:00Z' });

  expect(screen.getByText(expectedStatus)).toBeVisible();
});

describe('9 minutes from a place that is open 17:00-23:30', () => {
  const place = { ...offsetNorth(750), regularPeriods: buildDailyPeriods('17:00', '23:30') };

  it.each([
    ['16:55', 'Opens by the time you arrive'],
    ['23:06', 'Closes 15 min after you arrive'],
    ['23:25', 'Closes before you arrive'],
  ])('at %s shows "%s"', async (time, expectedWarning) => {
    await renderPlace(place, { now: `2027-02-08T${time}Z` });

    expect(screen.getByText(expectedWarning)).toBeVisible();
  });

  it('shows Open with a warning when the kitchen closes before arrival', async () => {
    await renderPlace(
      { ...place, kitchenPeriods: buildDailyPeriods('17:00', '21:45') },
      { now: '2027-02-08T21:40Z' },
    );

    expect(screen.getByText('Open, closes 23:30')).toBeVisible();
    expect(screen.getByText('The kitchen closes before you arrive')).toBeVisible();
  });

  it('says nothing about the kitchen without kitchen hours', async () => {
    await renderPlace({ ...place, kitchenPeriods: null }, { now: '2027-02-08T21:40Z' });

    expect(screen.queryByText(/kitchen/)).toBeNull();
  });
});

it('hides the travel time above three hours', async () => {
  await renderPlace(offsetNorth(20_000));

  expect(screen.getByText('20 km')).toBeVisible();
});
