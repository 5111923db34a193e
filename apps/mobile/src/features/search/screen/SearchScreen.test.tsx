import { screen } from '@testing-library/react-native';
import { pressButton, pressControl, submitText } from '../../../../test/actions';
import { buildPlace } from '../../../../test/factories';
import { getRowTitles } from '../../../../test/queries';
import { renderApp } from '../../../../test/renderApp';

const places = [
  buildPlace({ id: 'cafe', name: 'Sol Café', categories: ['cafe'] }),
  buildPlace({ id: 'bar', name: 'Sol Bar', categories: ['bar'] }),
];

it('searches for the trimmed text within the current radius', async () => {
  const { services } = await renderApp({ url: '/search', places, settings: { radiusKm: 2 } });

  await submitText('Search by name', '  Sol   Bar ');

  expect(services.placesApi.searchPlaces.mock.calls).toMatchObject([
    [{ query: 'Sol Bar', radiusM: 2000 }],
  ]);
  expect(getRowTitles(/^Sol/)).toEqual(['Sol Bar']);
});

it('narrows the results to a category without a request', async () => {
  const { services } = await renderApp({ url: '/search', places });
  await submitText('Search by name', 'Sol');

  await pressControl('radio', 'Cafés');

  expect(getRowTitles(/^Sol/)).toEqual(['Sol Café']);
  expect(services.placesApi.searchPlaces).toHaveBeenCalledTimes(1);
});

it('repeats a recent query after a restart', async () => {
  const app = await renderApp({ url: '/search', places });
  await submitText('Search by name', 'Bar');
  await app.restartApp('/search');

  await pressButton('Bar');

  expect(getRowTitles(/^Sol/)).toEqual(['Sol Bar']);
});

it('refuses a query above 200 characters and keeps the text', async () => {
  const { services } = await renderApp({ url: '/search' });

  await submitText('Search by name', 'a'.repeat(201));

  expect(screen.getByText('Use 200 characters or fewer')).toBeVisible();
  expect(screen.getByDisplayValue('a'.repeat(201))).toBeVisible();
  expect(services.placesApi.searchPlaces).not.toHaveBeenCalled();
});

it('shows translation syntax in a query as plain text', async () => {
  await renderApp({ url: '/search' });

  await submitText('Search by name', '$t(common.back) {{query}} $&');

  expect(screen.getByText('No results for “$t(common.back) {{query}} $&”')).toBeVisible();
});
