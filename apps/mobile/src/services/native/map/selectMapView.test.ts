import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { NativeMapView } from './NativeMapView';
import { selectMapView } from './selectMapView';

jest.mock('expo-constants', () => ({ expoConfig: null }));
jest.mock('react-native-maps', () => ({}));

describe('selectMapView', () => {
  it.each([
    ['android', { ios: false, android: true }, NativeMapView],
    ['android', { ios: true, android: false }, null],
    ['ios', { ios: false, android: false }, NativeMapView],
  ] as const)('on %s with keys %j returns %p', (platform, hasGoogleMapsKey, expectedView) => {
    jest.replaceProperty(Platform, 'OS', platform);
    jest.replaceProperty(Constants, 'expoConfig', {
      name: 'Hereabouts',
      slug: 'hereabouts',
      extra: { hasGoogleMapsKey },
    });

    expect(selectMapView()).toBe(expectedView);
  });
});
