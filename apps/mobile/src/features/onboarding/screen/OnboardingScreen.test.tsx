import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../../test/actions';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { renderApp } from '../../../../test/renderApp';

const settings = { hasCompletedOnboarding: false };

it('explains the use of location before any prompt', async () => {
  const services = createFakeServices();
  const requestPermission = jest.spyOn(services.location, 'requestForegroundPermission');

  await renderApp({ services, settings });

  expect(screen.getByText('Why we ask for your location')).toBeVisible();
  expect(requestPermission).not.toHaveBeenCalled();
});

it('opens Nearby with Set location when the permission is denied', async () => {
  const { services } = await renderApp({ settings });
  services.location.state.foregroundPermission = 'denied';

  await pressButton('Continue');

  expect(screen.getByText('Choose where to look')).toBeVisible();
});

it('is not shown again after a restart', async () => {
  const app = await renderApp({ settings });
  await pressButton('Continue');

  await app.restartApp('/');

  expect(screen.getByText('Within 10 minutes')).toBeVisible();
});
