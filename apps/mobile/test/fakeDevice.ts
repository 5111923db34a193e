import type { AppStateStatus } from 'react-native';
import { createStore } from 'zustand';
import type { ColorScheme } from '../src/theme/theme';
import { createEmitter } from './fakes/createEmitter';

interface DeviceSettings {
  colorScheme: ColorScheme;
  languageCode: string;
  timeZone: string;
  uses24hourClock: boolean;
}

/** The phone's system settings, which the mocks in setup/mockDevice.ts report to the app. */
export const fakeDevice = createStore<DeviceSettings>(() => ({
  colorScheme: 'light',
  languageCode: 'en',
  timeZone: 'Europe/Lisbon',
  uses24hourClock: true,
}));

export const appStateChanges = createEmitter<[AppStateStatus]>();
