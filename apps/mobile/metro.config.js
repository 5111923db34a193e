const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: path.join(__dirname, 'global.css'),
  // The default of 14 would make `min-h-11` 38.5 pt, below the 44 pt touch target.
  inlineRem: 16,
});
