import { AppState } from 'react-native';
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

beforeEach(() => {
  mockDevice.setState(mockDevice.getInitialState());
  AppState.currentState = 'active';
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((_event, listener) => ({ remove: appStateChanges.subscribe(listener) }));
});
