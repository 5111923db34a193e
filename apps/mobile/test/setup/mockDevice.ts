import { AppState, Dimensions } from 'react-native';
import { useStore as mockUseStore } from 'zustand';
import { appStateChanges, fakeDevice as mockDevice } from '../fakeDevice';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ ...mockDevice.getState(), regionCode: 'GB' }],
  useLocales: () => [{ ...mockUseStore(mockDevice), regionCode: 'GB' }],
  useCalendars: () => [mockUseStore(mockDevice)],
}));

jest.mock('react-native/Libraries/Utilities/useColorScheme', () => ({
  __esModule: true,
  default: () => mockUseStore(mockDevice).colorScheme,
}));

// The preset's default has a font scale of 2.
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

beforeEach(() => {
  mockDevice.setState(mockDevice.getInitialState());
  AppState.currentState = 'active';
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((_event, listener) => ({ remove: appStateChanges.subscribe(listener) }));
});
