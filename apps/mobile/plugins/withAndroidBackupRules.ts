import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, withDangerousMod } from 'expo/config-plugins';

const RULE = '<exclude domain="file" path="offline-photos" />';
const XML_RESOURCES = {
  // Android 11 and earlier.
  backup_rules: `<full-backup-content>${RULE}</full-backup-content>`,
  data_extraction_rules: `<data-extraction-rules><cloud-backup>${RULE}</cloud-backup></data-extraction-rules>`,
};

/** Android backs up nothing of an app above 25 MB, so offline photos must not count toward it. */
export default function withAndroidBackupRules(config: ExpoConfig): ExpoConfig {
  const configWithManifest = withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });

  return withDangerousMod(configWithManifest, [
    'android',
    (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      mkdirSync(directory, { recursive: true });
      for (const [name, xml] of Object.entries(XML_RESOURCES)) {
        writeFileSync(path.join(directory, `${name}.xml`), xml);
      }
      return modConfig;
    },
  ]);
}
