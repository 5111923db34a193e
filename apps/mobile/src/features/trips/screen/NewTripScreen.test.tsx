import { screen } from '@testing-library/react-native';
import { advanceTime, enterText, pickDateTime, pressButton } from '../../../../test/actions';
import { TOKYO } from '../../../../test/factories';
import { fakeDevice } from '../../../../test/fakeDevice';
import { renderApp } from '../../../../test/renderApp';

it('creates a trip to a searched destination and opens it', async () => {
  await renderApp({ url: '/trips', destinations: [TOKYO] });
  await pressButton('Plan your first trip');

  await enterText('Destination', 'Tok');
  await advanceTime(400);
  await pressButton('Tokyo, Tokyo, Japan');
  await pressButton('Create trip');

  expect(screen.getByRole('heading', { name: 'Tokyo' })).toBeVisible();
});

it('prefills the destination from the simulated location', async () => {
  await renderApp({ url: '/trip/new', settings: { simulatedLocation: TOKYO } });

  expect(screen.getByLabelText('Destination')).toHaveDisplayValue('Tokyo');
});

it.each(['America/Sao_Paulo', 'Europe/Berlin', 'Pacific/Auckland'])(
  'keeps the picked dates on a phone in %s',
  async (timeZone) => {
    fakeDevice.setState({ timeZone });
    await renderApp({ url: '/trip/new', settings: { simulatedLocation: TOKYO } });

    await pickDateTime('Start date', '2027-04-05');
    await pickDateTime('End date', '2027-04-08');
    await pressButton('Create trip');

    expect(screen.getByText(/^5 Apr – 8 Apr/)).toBeVisible();
  },
);

it('requires a destination from the results', async () => {
  await renderApp({ url: '/trip/new' });

  await enterText('Destination', 'Somewhere');
  await pressButton('Create trip');

  expect(screen.getByText('Search for a destination and pick a result')).toBeVisible();
});

it.each([
  ['2027-04-04', "The end date can't be before the start date"],
  ['2027-07-04', 'A trip can last up to 90 days'],
])('refuses a trip from 5 April to %s', async (endDate, expectedError) => {
  const { stores } = await renderApp({ url: '/trip/new', settings: { simulatedLocation: TOKYO } });

  await pickDateTime('Start date', '2027-04-05');
  await pickDateTime('End date', endDate);
  await pressButton('Create trip');

  expect(screen.getByText(expectedError)).toBeVisible();
  expect(stores.trips.getState().trips).toEqual([]);
});
