import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, withInfoPlist } from 'expo/config-plugins';

// expo-notifications always adds the push entitlement; local notifications do not need it.
function withoutPushEntitlement(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

// expo-task-manager always adds the `fetch` background mode; geofencing does not need it.
function withoutBackgroundFetch(config: ExpoConfig): ExpoConfig {
  return withInfoPlist(config, (modConfig) => {
    const { modResults: infoPlist } = modConfig;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return modConfig;
  });
}

export default function withoutUnusedIosCapabilities(config: ExpoConfig): ExpoConfig {
  return withoutBackgroundFetch(withoutPushEntitlement(config));
}
