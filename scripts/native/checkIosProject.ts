import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import type { ExpoConfig } from 'expo/config';
import { IOSConfig } from 'expo/config-plugins';

import { listSwiftModuleClasses } from './autolinking';
import { runCheck } from './runCheck';

type PrivacyManifest = NonNullable<ExpoConfig['ios']>['privacyManifests'];

const APP_TARGET = 'Pumpwise';
const WIDGET_TARGET = 'PumpwiseWidget';
const APP_GROUP_DEFAULTS_REASON = '1C8F.1';

export async function checkIosProject(projectRoot: string): Promise<void> {
  function readPlist<Content = Record<string, unknown>>(filePath: string): Content {
    return plist.parse(readFileSync(path.resolve(projectRoot, filePath), 'utf8'));
  }

  function readEntitlements(targetName: string): Record<string, unknown> {
    const filePath = IOSConfig.Entitlements.getEntitlementsPath(projectRoot, { targetName });
    assert.ok(filePath, `Target ${targetName} has no entitlements file.`);
    return readPlist(filePath);
  }

  function readBundleId(targetName: string): string | null {
    return IOSConfig.BundleIdentifier.getBundleIdentifierFromPbxproj(projectRoot, { targetName });
  }

  const appId = readBundleId(APP_TARGET);
  const infoPlist = readPlist(`ios/${APP_TARGET}/Info.plist`);

  await runCheck('iOS: both local modules are autolinked', () => {
    const classNames = listSwiftModuleClasses(projectRoot);
    for (const className of ['StoreBillingModule', 'PressureWidgetModule']) {
      assert.ok(classNames.includes(className), `${className} is not linked.`);
    }
  });

  await runCheck('iOS: the app builds the widget extension', async () => {
    const { dependencies = [] } = await IOSConfig.Target.findApplicationTargetWithDependenciesAsync(
      projectRoot,
      APP_TARGET,
    );
    const widget = dependencies.find((target) => target.name === WIDGET_TARGET);
    assert.equal(widget?.type, IOSConfig.Target.TargetType.EXTENSION);
  });

  // The Swift sources derive the app group from these two naming rules.
  await runCheck('iOS: the bundle id of the widget is APP_ID.widget', () => {
    assert.equal(readBundleId(WIDGET_TARGET), `${appId}.widget`);
  });

  for (const targetName of [APP_TARGET, WIDGET_TARGET]) {
    await runCheck(`iOS: target ${targetName} is in the app group group.APP_ID`, () => {
      const appGroups = readEntitlements(targetName)['com.apple.security.application-groups'];
      assert.deepEqual(appGroups, [`group.${appId}`]);
    });
  }

  await runCheck('iOS: the app has no push entitlement', () => {
    assert.equal(readEntitlements(APP_TARGET)['aps-environment'], undefined);
  });

  // A build phase of expo-dev-launcher removes this key outside the Debug configuration.
  await runCheck('iOS: the only usage description is that of the development launcher', () => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
    assert.deepEqual(usageKeys, ['NSLocalNetworkUsageDescription']);
  });

  await runCheck('iOS: the app uses the scene life cycle', () => {
    assert.ok(infoPlist.UIApplicationSceneManifest, 'UIApplicationSceneManifest is missing.');
  });

  for (const directory of [`ios/${APP_TARGET}`, 'targets/widget']) {
    await runCheck(`iOS: the privacy manifest in ${directory} covers the app group`, () => {
      const manifest = readPlist<PrivacyManifest>(`${directory}/PrivacyInfo.xcprivacy`);
      const userDefaults = manifest?.NSPrivacyAccessedAPITypes?.find(
        (api) => api.NSPrivacyAccessedAPIType === 'NSPrivacyAccessedAPICategoryUserDefaults',
      );
      assert.ok(
        userDefaults?.NSPrivacyAccessedAPITypeReasons.includes(APP_GROUP_DEFAULTS_REASON),
        `Reason ${APP_GROUP_DEFAULTS_REASON} is missing.`,
      );
    });
  }
}
