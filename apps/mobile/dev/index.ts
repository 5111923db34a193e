/* eslint-disable @typescript-eslint/no-require-imports -- react-native-maps throws when a browser loads it. */
import '@expo/metro-runtime';
import { Platform } from 'react-native';

if (Platform.OS === 'web') {
  require('./browser');
} else {
  require('./phone');
}
