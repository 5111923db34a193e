import { pressButton, setSwitch } from '../actions';
import { buildPlace, offsetNorth } from '../factories';
import { renderApp } from '../renderApp';

it('notifies once for two entries within 6 hours', async () => {
  const place = buildPlace({ name: 'Café Amêndoa', ...offsetNorth(180) });
  const { services } = await renderApp({
    url: '/place/place-1',
    places: [place],
    now: '2027-02-08T12:00Z',
  });
  await setSwitch('Alert me nearby', true);
  await pressButton('Continue');

  await services.geofencer.emitEnter(place.id);
  jest.setSystemTime(new Date('2027-02-08T17:59Z'));
  await services.geofencer.emitEnter(place.id);

  expect(services.notifier.notifications).toMatchObject([{ title: 'Café Amêndoa is 180 m away' }]);
});
