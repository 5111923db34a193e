import {
  buildPlace,
  buildPlaces,
  buildSavedPlaces,
  offsetNorth,
  TOKYO,
} from '../../../../test/factories';
import { appStateChanges } from '../../../../test/fakeDevice';
import { createFakeServices, type FakeServices } from '../../../../test/fakes/createFakeServices';
import { seedStorage, type StoredData } from '../../../../test/seedStorage';
import type { Unsubscribe } from '../../../services/interfaces/Unsubscribe';
import { type AppStores, createStores } from '../../../stores/createStores';
import { MOVEMENT_REGION_ID } from '../model/regions';
import { startProximityAlerts } from './startProximityAlerts';

const cafe = buildPlace({ id: 'cafe', name: 'Café Amêndoa', ...offsetNorth(154) });

interface HeadlessApp {
  services: FakeServices;
  stores: AppStores;
  stopAlerts: Unsubscribe;
}

async function launchHeadless(
  places = [cafe],
  settings: StoredData['settings'] = {},
): Promise<HeadlessApp> {
  jest.useFakeTimers({ now: new Date('2027-02-08T12:00Z') });
  const services = createFakeServices();
  services.location.state.backgroundPermission = 'granted';
  await seedStorage(services.storage, {
    settings: { alertsOn: true, ...settings },
    savedPlaces: buildSavedPlaces(places, { alertEnabled: true }),
  });
  const stores = createStores(services.storage);
  const stopAlerts = startProximityAlerts({ services, stores });
  await jest.runAllTimersAsync();
  return { services, stores, stopAlerts };
}

/** Returns before the new stores are hydrated. */
function restartHeadless({ services, stopAlerts }: HeadlessApp): void {
  stopAlerts();
  startProximityAlerts({ services, stores: createStores(services.storage) });
}

function getRegionIds({ geofencer }: FakeServices): string[] {
  return geofencer.getRegions().map(({ id }) => id);
}

describe('notifications', () => {
  it('uses the stored language for an entry that arrives before hydration', async () => {
    const app = await launchHeadless([cafe], { language: 'de' });

    restartHeadless(app);
    await app.services.geofencer.emitEnter('cafe');

    expect(app.services.notifier.notifications).toMatchObject([
      { placeId: 'cafe', title: 'Café Amêndoa ist 150 m entfernt' },
    ]);
  });

  it('sends one for two concurrent entries', async () => {
    const { geofencer, notifier } = (await launchHeadless()).services;

    await Promise.all([geofencer.emitEnter('cafe'), geofencer.emitEnter('cafe')]);

    expect(notifier.notifications).toHaveLength(1);
  });

  it.each([
    ['12:30', 1],
    ['18:01', 2],
  ])(
    'after an entry at 12:00, a restart and an entry at %s, has sent %d',
    async (time, expectedCount) => {
      const app = await launchHeadless();
      await app.services.geofencer.emitEnter('cafe');
      restartHeadless(app);

      jest.setSystemTime(new Date(`2027-02-08T${time}Z`));
      await app.services.geofencer.emitEnter('cafe');

      expect(app.services.notifier.notifications).toHaveLength(expectedCount);
    },
  );

  it('sends none for an exit', async () => {
    const { geofencer, notifier } = (await launchHeadless()).services;

    await geofencer.emitExit('cafe');

    expect(notifier.notifications).toEqual([]);
  });

  it('reports the alert distance when there is no position', async () => {
    const { services } = await launchHeadless([cafe], { alertDistanceM: 500 });
    services.location.state.position = null;

    await services.geofencer.emitEnter('cafe');

    expect(services.notifier.notifications).toMatchObject([
      { title: 'Café Amêndoa is 500 m away' },
    ]);
  });

  it('ignores an entry that was queued before alerts were turned off', async () => {
    const { services, stores } = await launchHeadless();

    stores.settings.setState({ alertsOn: false });
    await services.geofencer.emitEnter('cafe');

    expect(services.notifier.notifications).toEqual([]);
  });
});

describe('regions', () => {
  const places = buildPlaces(30, 1000);
  const placeIds = places.map(({ id }) => id);

  it('registers all of 20 places', async () => {
    const { services } = await launchHeadless(places.slice(0, 20));

    expect(getRegionIds(services)).toEqual(placeIds.slice(0, 20));
  });

  it('registers the 19 nearest to the real position and a movement region above 20', async () => {
    const { services } = await launchHeadless(places.toReversed(), { simulatedLocation: TOKYO });

    expect(getRegionIds(services)).toEqual([...placeIds.slice(0, 19), MOVEMENT_REGION_ID]);
  });

  it('selects the nearest again after significant movement', async () => {
    const { services } = await launchHeadless(places);

    services.location.state.position = offsetNorth(31_000);
    await services.geofencer.emitExit(MOVEMENT_REGION_ID);

    expect(getRegionIds(services)[0]).toBe('place-30');
  });

  it('selects the nearest again on foreground', async () => {
    const { services } = await launchHeadless(places);

    services.location.state.position = offsetNorth(31_000);
    await appStateChanges.emit('active');
    await jest.runAllTimersAsync();

    expect(getRegionIds(services)[0]).toBe('place-30');
  });

  it('ignores an exit without movement', async () => {
    const { services } = await launchHeadless(places);
    const registerRegions = jest.spyOn(services.geofencer, 'registerRegions');

    await services.geofencer.emitExit(MOVEMENT_REGION_ID);

    expect(registerRegions).not.toHaveBeenCalled();
  });

  it.each([
    [{ theme: 'dark' }, 0],
    [{ alertDistanceM: 500 }, 1],
  ] as const)('after the change %j, registers %d times', async (settings, expectedCallCount) => {
    const { services, stores } = await launchHeadless();
    const registerRegions = jest.spyOn(services.geofencer, 'registerRegions');

    stores.settings.setState(settings);
    await jest.runAllTimersAsync();

    expect(registerRegions).toHaveBeenCalledTimes(expectedCallCount);
  });
});
