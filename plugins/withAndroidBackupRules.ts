import path from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  XML,
} from 'expo/config-plugins';

/**
 * The `file` domain is the document directory. An include rule excludes everything else, so no
 * shared preferences are backed up: SecureStore, the widget snapshot and the scheduled
 * notifications are valid only on the device that wrote them. Add no exclude rule for them: Android
 * Lint fails a release build that excludes a path outside the included domains.
 */
const RULES = { include: { $: { domain: 'file', path: '.' } } };

const RULE_RESOURCES = [
  // Android 11 and earlier.
  {
    attribute: 'android:fullBackupContent',
    name: 'backup_rules',
    xml: { 'full-backup-content': RULES },
  },
  // Android 12 and later.
  {
    attribute: 'android:dataExtractionRules',
    name: 'data_extraction_rules',
    xml: { 'data-extraction-rules': { 'cloud-backup': RULES, 'device-transfer': RULES } },
  },
];

const withRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      for (const { name, xml } of RULE_RESOURCES) {
        await XML.writeXMLAsync({ path: path.join(directory, `${name}.xml`), xml });
      }
      return modConfig;
    },
  ]);

const withAndroidBackupRules: ConfigPlugin = (config) =>
  withAndroidManifest(withRuleFiles(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    for (const { attribute, name } of RULE_RESOURCES) {
      application.$[attribute] = `@xml/${name}`;
    }
    return modConfig;
  });

export default withAndroidBackupRules;
