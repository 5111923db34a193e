import { act, screen } from '@testing-library/react-native';
import { THEMES } from '../../src/theme/theme';
import { advanceTime, enterText, pressButton, pressControl } from '../actions';
import { buildDailyPeriods, buildPlace, buildTokyoPlace, offsetNorth, TOKYO } from '../factories';
import { fakeDevice } from '../fakeDevice';
import { getRowTitles } from '../queries';
import { renderApp } from '../renderApp';

it('names a simulated city in the banner and measures distances from it', async () => {
  await renderApp({ places: [buildTokyoPlace(offsetNorth(420, TOKYO))], destinations: [TOKYO] });

  await pressButton('Current location, Set location');
  await enterText('City or address', 'Tokyo');
  await advanceTime(400);
  await pressButton('Tokyo, Tokyo, Japan');

  expect(screen.getByRole('button', { name: 'Tokyo, Set location' })).toBeVisible();
  expect(screen.getByText('420 m · ~5 min')).toBeVisible();
});

it('leaves only open places when Open now is on', async () => {
  await renderApp({
    now: '2027-02-08T12:00Z',
    places: [
      buildPlace({
        id: 'open',
        name: 'Day Café',
        regularPeriods: buildDailyPeriods('08:00', '18:00'),
      }),
      buildPlace({
        id: 'closed',
        name: 'Night Café',
        regularPeriods: buildDailyPeriods('18:00', '02:00'),
      }),
      buildPlace({ id: 'unknown', name: 'New Café', regularPeriods: null }),
    ],
  });

  await pressControl('checkbox', 'Open now');

  expect(getRowTitles(/Café,/)).toEqual(['Day Café']);
});

it('applies the dark theme without a restart when the phone switches to dark', async () => {
  await renderApp({ settings: { theme: 'system' } });

  act(() => fakeDevice.setState({ colorScheme: 'dark' }));

  expect(screen.getByText('Within 10 minutes')).toHaveStyle({ color: THEMES.dark.colors.text });
});
