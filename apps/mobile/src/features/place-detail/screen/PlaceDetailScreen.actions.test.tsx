import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';
import { pressButton } from '../../../../test/actions';
import { buildPeriod } from '../../../../test/factories';
import { getOpenedUrls } from '../../../../test/queries';
import { renderPlace } from '../../../../test/renderPlace';

const place = {
  name: 'Harbor Café',
  address: '1 Quay Street',
  phone: '+44 20 7946 0123',
  website: 'www.harbor-cafe.example/menu',
};

it.each([
  ['Call', 'tel:+442079460123'],
  ['Website', 'https://www.harbor-cafe.example/menu'],
])('%s opens %s', async (action, expectedUrl) => {
  await renderPlace(place);

  await pressButton(action);

  expect(getOpenedUrls()).toEqual([expectedUrl]);
});

it.each([
  ['Call', { phone: null }],
  ['Call', { phone: 'Tu-Sa 10:00-18:00' }],
  ['Website', { website: null }],
  ['Website', { website: 'intent://scan' }],
])('has no %s action for %j', async (action, overrides) => {
  await renderPlace({ ...place, ...overrides });

  expect(screen.queryByRole('button', { name: action })).toBeNull();
});

it('shows a message when the OS cannot open an action', async () => {
  await renderPlace(place);
  jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No handler for tel:'));

  await pressButton('Call');

  expect(screen.getByText("Your phone couldn't open that.")).toBeVisible();
});

it('says in the phone row when a closed place opens', async () => {
  await renderPlace({ ...place, regularPeriods: [buildPeriod('Tue 11:00', 'Tue 22:00')] });

  expect(screen.getByRole('button', { name: /^Copy phone number/ })).toHaveTextContent(
    /Closed, opens Tue 11:00/,
  );
});

it.each([
  [/^Copy address/, '1 Quay Street'],
  [/^Copy phone number/, '+44 20 7946 0123'],
])('%s copies %s', async (action, expectedText) => {
  await renderPlace(place);

  await pressButton(action);

  expect(setStringAsync).toHaveBeenCalledWith(expectedText);
});

it('shares the name and a map link', async () => {
  const { services } = await renderPlace({ id: 'harbor', name: 'Harbor' });

  await pressButton('Share');

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    'Harbor\nhttps://www.google.com/maps/search/?api=1&query=Harbor&query_place_id=harbor',
  );
});

it('opens the prefilled contact form on premium', async () => {
  const { services } = await renderPlace(place, { isPremium: true });

  await pressButton('Add to contacts');

  expect(services.contacts.openContactForm).toHaveBeenCalledWith(
    { ...place, website: 'https://www.harbor-cafe.example/menu' },
    'Cancel',
  );
});

it.each(['Add to contacts', 'Add to collection'])(
  '%s opens the Paywall on the free tier',
  async (action) => {
    const app = await renderPlace(place);

    await pressButton(`${action}, Requires Premium`);

    expect(app.getPathname()).toBe('/paywall');
  },
);
