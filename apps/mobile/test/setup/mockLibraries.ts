import type * as NodeCrypto from 'node:crypto';

jest.mock('react-native-worklets', () =>
  jest.requireActual<object>('react-native-worklets/src/mock'),
);

jest.mock('expo-crypto', () => ({
  randomUUID: jest.requireActual<typeof NodeCrypto>('node:crypto').randomUUID,
}));

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

// Jest has no layout. These sizes give a list the viewport of a phone and rows of 100 pt.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 0 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));
