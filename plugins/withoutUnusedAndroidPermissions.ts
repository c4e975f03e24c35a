import path from 'node:path';

import { type ConfigPlugin, withDangerousMod, XML } from 'expo/config-plugins';

const UNUSED_PERMISSIONS = [
  // The project template and expo-file-system. Billing goes through the Play Store app.
  'android.permission.INTERNET',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // androidx.biometric, through expo-secure-store.
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // Firebase Messaging and Install Referrer, through expo-notifications.
  'android.permission.WAKE_LOCK',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // ShortcutBadger, through expo-notifications.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'com.vivo.notification.permission.BADGE_ICON',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/**
 * Removes the permissions in the manifest of the release build type. `android.blockedPermissions`
 * would also remove them from development builds, which need INTERNET to reach Metro.
 */
const withoutUnusedAndroidPermissions: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const manifest = {
        $: {
          'xmlns:android': 'http://schemas.android.com/apk/res/android',
          'xmlns:tools': 'http://schemas.android.com/tools',
        },
        'uses-permission': UNUSED_PERMISSIONS.map((name) => ({
          $: { 'android:name': name, 'tools:node': 'remove' },
        })),
      };
      const { platformProjectRoot } = modConfig.modRequest;
      const manifestPath = path.join(platformProjectRoot, 'app/src/release/AndroidManifest.xml');
      await XML.writeXMLAsync({ path: manifestPath, xml: { manifest } });
      return modConfig;
    },
  ]);

export default withoutUnusedAndroidPermissions;
