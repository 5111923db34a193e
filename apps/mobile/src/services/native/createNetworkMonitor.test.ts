import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { createNetworkMonitor } from './createNetworkMonitor';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

function emitNetworkState(state: NetworkState): void {
  jest.mocked(addNetworkStateListener).mock.lastCall?.[0](state);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(getNetworkStateAsync).mockResolvedValue({});
});

describe('createNetworkMonitor', () => {
  it.each([
    [true, { isConnected: false }],
    [false, { isConnected: true }],
    [false, {}],
  ])('reports isOffline %s for the initial state %j', async (expectedIsOffline, state) => {
    jest.mocked(getNetworkStateAsync).mockResolvedValue(state);

    const monitor = createNetworkMonitor();
    await jest.runAllTimersAsync();

    expect(monitor.isOffline()).toBe(expectedIsOffline);
  });

  it('keeps an event that arrives before the initial state', async () => {
    jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: true });
    const monitor = createNetworkMonitor();

    emitNetworkState({ isConnected: false });
    await jest.runAllTimersAsync();

    expect(monitor.isOffline()).toBe(true);
  });

  it('notifies a listener once for a repeated state', () => {
    const listener = jest.fn();
    createNetworkMonitor().onChange(listener);

    emitNetworkState({ isConnected: false });
    emitNetworkState({ isConnected: false });

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('does not notify an unsubscribed listener', () => {
    const listener = jest.fn();
    const unsubscribe = createNetworkMonitor().onChange(listener);

    unsubscribe();
    emitNetworkState({ isConnected: false });

    expect(listener).not.toHaveBeenCalled();
  });
});
