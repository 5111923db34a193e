import { act, screen } from '@testing-library/react-native';
import { flushPendingWork } from '../../../../test/actions';
import { buildPlace } from '../../../../test/factories';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { renderApp } from '../../../../test/renderApp';

const places = [buildPlace({ id: 'cafe', name: 'Café Amêndoa' })];

it('opens the place of a pressed notification', async () => {
  const { services } = await renderApp({ places });

  act(() => services.notifier.pressNotification('cafe'));
  await flushPendingWork();

  expect(screen.getByRole('heading', { name: 'Café Amêndoa' })).toBeVisible();
});

it('opens the place of the notification that launched the app', async () => {
  const services = createFakeServices({ places });
  services.notifier.pressNotification('cafe');

  await renderApp({ services });

  expect(screen.getByRole('heading', { name: 'Café Amêndoa' })).toBeVisible();
});
