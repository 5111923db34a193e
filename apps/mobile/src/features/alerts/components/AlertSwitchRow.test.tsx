import { screen } from '@testing-library/react-native';
import { pressButton, pressControl, returnToForeground, setSwitch } from '../../../../test/actions';
import { buildPlaces, buildSavedPlaces } from '../../../../test/factories';
import type { RenderedApp } from '../../../../test/renderApp';
import { renderPlace } from '../../../../test/renderPlace';

const SWITCH_NAME = 'Alert me nearby';

async function enableAlert(): Promise<void> {
  await setSwitch(SWITCH_NAME, true);
  await pressButton('Continue');
}

describe('turning an alert on', () => {
  it('explains background location before the system prompt', async () => {
    const { services } = await renderPlace({});

    await setSwitch(SWITCH_NAME, true);

    expect(screen.getByText(/even when the app is closed/)).toBeVisible();
    expect(services.location.state.backgroundPermission).toBe('undetermined');
  });

  it('saves the place and registers its region', async () => {
    const { services } = await renderPlace({ id: 'cafe', lat: 38.7, lng: -9.1 });

    await enableAlert();

    expect(screen.getByRole('button', { name: 'Saved' })).toBeVisible();
    expect(services.geofencer.getRegions()).toEqual([
      { id: 'cafe', lat: 38.7, lng: -9.1, radiusM: 200 },
    ]);
  });

  it('saves nothing when the explanation is closed', async () => {
    const { stores } = await renderPlace({});

    await setSwitch(SWITCH_NAME, true);
    await pressButton('Close');

    expect(stores.savedPlaces.getState().savedPlaces).toEqual([]);
  });

  it('opens the Paywall at the free limit of saves', async () => {
    const app = await renderPlace(
      { id: 'cafe' },
      { savedPlaces: buildSavedPlaces(buildPlaces(10)) },
    );

    await setSwitch(SWITCH_NAME, true);

    expect(app.getPathname()).toBe('/paywall');
  });

  it.each([
    ['location', { foregroundPermission: 'approximate' }, /precise location/],
    ['location', { backgroundPermission: 'denied' }, /at all times/],
    ['notifier', { hasPermission: false }, /notifications/],
  ] as const)(
    'reverts and links to the system settings when %s reports %j',
    async (serviceName, state, expectedMessage) => {
      const { services } = await renderPlace({});
      Object.assign(services[serviceName].state, state);

      await enableAlert();

      expect(screen.getByRole('switch', { name: SWITCH_NAME })).not.toBeChecked();
      expect(screen.getByText(expectedMessage)).toBeVisible();
      expect(screen.getByRole('button', { name: 'Open phone settings' })).toBeVisible();
    },
  );
});

describe('with an alert on', () => {
  let app: RenderedApp;

  beforeEach(async () => {
    app = await renderPlace({});
    await enableAlert();
  });

  it('cancels the region when the save is removed', async () => {
    await pressButton('Saved');

    expect(app.services.geofencer.getRegions()).toEqual([]);
  });

  it('restores the region on Undo', async () => {
    await pressButton('Saved');

    await pressButton('Undo');

    expect(app.services.geofencer.getRegions()).toHaveLength(1);
  });

  it('applies the alert distance from Settings', async () => {
    await app.restartApp('/settings');

    await pressControl('radio', '500 m');

    expect(app.services.geofencer.getRegions()).toMatchObject([{ radiusM: 500 }]);
  });

  it('cancels every region with the switch in Settings', async () => {
    await app.restartApp('/settings');

    await setSwitch('Proximity alerts', false);

    expect(app.services.geofencer.getRegions()).toEqual([]);
  });

  it('shows the switch as off once the permission is revoked', async () => {
    app.services.location.state.backgroundPermission = 'denied';

    await returnToForeground();

    expect(screen.getByRole('switch', { name: SWITCH_NAME })).not.toBeChecked();
  });
});
