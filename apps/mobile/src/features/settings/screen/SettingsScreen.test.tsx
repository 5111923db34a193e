import { fireEvent, screen, within } from '@testing-library/react-native';
import { dragSlider, pressButton, pressControl, pressTab } from '../../../../test/actions';
import { fakeDevice } from '../../../../test/fakeDevice';
import { renderApp } from '../../../../test/renderApp';
import { THEMES } from '../../../theme/theme';

const url = '/settings';

it("applies a chosen theme over the phone's", async () => {
  fakeDevice.setState({ colorScheme: 'dark' });
  await renderApp({ url });

  await pressControl('radio', 'Light');

  expect(screen.getByText('Appearance')).toHaveStyle({ color: THEMES.light.colors.text });
});

it('applies a chosen language at once', async () => {
  await renderApp({ url });

  await pressButton(/^Language/);
  await pressControl('radio', 'Deutsch');

  expect(screen.getByRole('button', { name: 'Sprache, Deutsch' })).toBeVisible();
});

it("requests provider content in the phone's language", async () => {
  fakeDevice.setState({ languageCode: 'ja' });

  const { services } = await renderApp();

  expect(services.placesApi.searchPlaces).toHaveBeenCalledWith(
    expect.objectContaining({ language: 'ja' }),
  );
});

it('marks exactly one travel mode as selected', async () => {
  await renderApp({ url });

  await pressControl('radio', 'Drive');

  expect(
    within(screen.getByLabelText('Travel mode')).getByRole('radio', { checked: true }),
  ).toHaveAccessibleName('Drive');
});

it('searches once, with the final radius, after the slider has moved on premium', async () => {
  const { services } = await renderApp({ isPremium: true });
  await pressTab('Settings');

  dragSlider(10);
  dragSlider(25);
  await pressTab('Nearby');

  expect(services.placesApi.searchPlaces.mock.calls).toMatchObject([
    [{ radiusM: 833 }],
    [{ radiusM: 25_000 }],
  ]);
});

it('adjusts the radius with a screen reader gesture', async () => {
  await renderApp({ url, settings: { radiusKm: 3 } });

  fireEvent(screen.getByLabelText('Search radius'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(screen.getByLabelText('Search radius')).toHaveAccessibilityValue({ now: 4 });
});

it('resets the radius to ten minutes', async () => {
  await renderApp({ url, settings: { radiusKm: 3 } });

  await pressButton('Reset to 10 minutes');

  expect(screen.getByText('10 minutes (830 m)')).toBeVisible();
});

it('clamps a premium radius after a lapse without changing the setting', async () => {
  const { stores } = await renderApp({ settings: { radiusKm: 20 } });

  expect(screen.getByText('Within 5 km')).toBeVisible();
  expect(stores.settings.getState().radiusKm).toBe(20);
});

it('opens the Paywall for Export on the free tier', async () => {
  await renderApp({ url });

  await pressButton(/^Export data/);

  expect(screen.getByText('Exporting your data is part of Premium.')).toBeVisible();
});
