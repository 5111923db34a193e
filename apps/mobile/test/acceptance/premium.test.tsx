import { fireEvent, screen } from '@testing-library/react-native';
import { dragSlider, pressButton } from '../actions';
import { buildCollection, buildPhotoRefs, buildPlace, buildTrip } from '../factories';
import { renderApp } from '../renderApp';

const place = buildPlace({ photoRefs: buildPhotoRefs(9) });

it('stops the radius slider at 5 km and shows a premium lock on the free tier', async () => {
  await renderApp({ url: '/settings' });

  dragSlider(10);

  expect(screen.getByLabelText('Search radius')).toHaveAccessibilityValue({ now: 5 });
  expect(screen.getByRole('button', { name: 'Up to 25 km with Premium' })).toBeVisible();
});

it('shows 4 of 9 photos and then an unlock tile on the free tier', async () => {
  await renderApp({ url: '/place/place-1', places: [place] });

  fireEvent(screen.getByTestId('photo-carousel'), 'progressChange', 3);

  expect(
    screen.getByLabelText('Open photo 4 of 4', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
  expect(
    screen.getByText('Unlock 5 more photos', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

it('shows all 9 photos on premium', async () => {
  await renderApp({ url: '/place/place-1', places: [place], isPremium: true });

  expect(screen.getByRole('button', { name: 'Open photo 1 of 9' })).toBeOnTheScreen();
});

it('offers a JSON file with the trip and the collection', async () => {
  const { services } = await renderApp({
    url: '/settings',
    isPremium: true,
    trips: [buildTrip([], { destinationName: 'Tokyo' })],
    collections: [buildCollection([], { name: 'Favourites' })],
  });

  await pressButton(/^Export data/);

  const [fileName, json = ''] = services.sharing.shareJsonFile.mock.lastCall ?? [];
  expect(fileName).toBe('hereabouts-2027-02-08.json');
  expect(JSON.parse(json)).toMatchObject({
    trips: [{ destinationName: 'Tokyo' }],
    collections: [{ name: 'Favourites' }],
  });
});
