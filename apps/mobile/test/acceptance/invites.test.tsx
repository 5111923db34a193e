import { screen } from '@testing-library/react-native';
import { enterText, pickDateTime, pressButton } from '../actions';
import { buildPlace } from '../factories';
import { renderApp } from '../renderApp';

it('refuses a past time and keeps the invite as a draft', async () => {
  const { stores } = await renderApp({
    url: '/place/place-1',
    places: [buildPlace()],
    now: '2027-02-08T12:00Z',
  });
  await pressButton('Create invite');
  await enterText('Recipients', '+1 202 555 0142');

  await pickDateTime('Time', '11:00');
  await pressButton('Send');

  expect(screen.getByText('Choose a future time')).toBeVisible();
  expect(stores.invites.getState().invites).toMatchObject([{ status: 'draft' }]);
});
