import { screen } from '@testing-library/react-native';
import { pickDateTime, pressButton } from '../../../../test/actions';
import { buildTokyoPlace, buildTrip } from '../../../../test/factories';
import { renderApp, type RenderedApp } from '../../../../test/renderApp';

const trip = buildTrip(
  [buildTokyoPlace({ id: 'ramen', name: 'Ramen' }), buildTokyoPlace({ id: 'bar', name: 'Bar' })],
  {
    visits: [
      { placeId: 'ramen', date: '2027-04-06' },
      { placeId: 'ramen', date: '2027-04-08' },
    ],
  },
);

async function selectMenuItem(name: string): Promise<RenderedApp> {
  const app = await renderApp({ url: '/trips', trips: [trip] });
  await pressButton(/^Tokyo/);
  await pressButton('Trip options');
  await pressButton(name);
  return app;
}

it('shares every visit and unscheduled place with a map link', async () => {
  const { services } = await selectMenuItem('Share plan');

  expect(services.sharing.shareText).toHaveBeenCalledWith(`Tokyo · 5 Apr – 8 Apr

Tue 6 Apr
1. Ramen (11:00–22:00)
https://www.google.com/maps/search/?api=1&query=Ramen&query_place_id=ramen

Thu 8 Apr
1. Ramen (11:00–22:00)
https://www.google.com/maps/search/?api=1&query=Ramen&query_place_id=ramen

No day yet
Bar
https://www.google.com/maps/search/?api=1&query=Bar&query_place_id=bar`);
});

it('opens Nearby at the destination with Explore here', async () => {
  await selectMenuItem('Explore here');

  expect(screen.getByRole('button', { name: 'Tokyo, Set location' })).toBeVisible();
});

it('saves edited dates', async () => {
  await selectMenuItem('Edit dates');

  await pickDateTime('Start date', '2027-04-04');
  await pressButton('Save');

  expect(screen.getByText(/^4 Apr – 8 Apr/)).toBeVisible();
});

it('warns before new dates take the day from a visit', async () => {
  await selectMenuItem('Edit dates');

  await pickDateTime('End date', '2027-04-07');

  expect(screen.getByText(/^1 visit falls outside these dates/)).toBeVisible();
});

it('deletes the trip after confirmation', async () => {
  await selectMenuItem('Delete trip');

  await pressButton('Delete');

  expect(screen.getByText('No trips yet')).toBeVisible();
});

it('keeps the trip when the confirmation is cancelled', async () => {
  const { stores } = await selectMenuItem('Delete trip');

  await pressButton('Cancel');

  expect(stores.trips.getState().trips).toHaveLength(1);
});
