import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig, type AndroidManifest, XML } from 'expo/config-plugins';

import { listAndroidLibraryDirectories, listKotlinModuleClasses } from './autolinking';
import { runCheck } from './runCheck';

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

const MODULE_CLASSES = [
  'expo.modules.storebilling.StoreBillingModule',
  'expo.modules.pressurewidget.PressureWidgetModule',
];
const WIDGET_PROVIDER_CLASS = 'expo.modules.pressurewidget.PressureWidgetProvider';
const RELEASE_PERMISSIONS = [
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
];
const DOCUMENTS_ONLY_RULES = { include: [{ $: { domain: 'file', path: '.' } }] };

/** Reads the manifests that Gradle merges for `buildType`, except those of Maven dependencies. */
function readManifests(directories: string[], buildType: string): Promise<AndroidManifest[]> {
  const filePaths = directories.flatMap((directory) =>
    ['main', buildType].map((name) => path.join(directory, 'src', name, 'AndroidManifest.xml')),
  );
  return Promise.all(filePaths.filter(existsSync).map(readAndroidManifestAsync));
}

function mergePermissions(manifests: AndroidManifest[]): string[] {
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const names = new Set(entries.map((entry) => entry.$['android:name']));
  for (const entry of entries) {
    if (entry.$['tools:node'] === 'remove') {
      names.delete(entry.$['android:name']);
    }
  }
  return [...names].sort();
}

/** Asserts on the XML resource that `attribute` of the `application` element refers to. */
async function assertXmlResource(
  appDirectory: string,
  attribute: string,
  expected: XML.XMLObject,
): Promise<void> {
  const mainDirectory = path.join(appDirectory, 'src/main');
  const manifest = await readAndroidManifestAsync(path.join(mainDirectory, 'AndroidManifest.xml'));
  const reference = getMainApplicationOrThrow(manifest).$[attribute];
  assert.ok(reference, `The application element has no ${attribute}.`);
  const resourcePath = path.join(mainDirectory, 'res', `${reference.replace('@', '')}.xml`);
  assert.equal(XML.format(await XML.readXMLAsync({ path: resourcePath })), XML.format(expected));
}

export async function checkAndroidProject(projectRoot: string): Promise<void> {
  const appDirectory = path.join(projectRoot, 'android/app');
  const directories = [appDirectory, ...listAndroidLibraryDirectories(projectRoot)];
  const releaseManifests = await readManifests(directories, 'release');

  await runCheck('Android: both local modules are autolinked', () => {
    const classNames = listKotlinModuleClasses(projectRoot);
    for (const className of MODULE_CLASSES) {
      assert.ok(classNames.includes(className), `${className} is not linked.`);
    }
  });

  await runCheck('Android: the widget receiver handles APPWIDGET_UPDATE', () => {
    const actions = releaseManifests
      .flatMap(({ manifest }) => manifest.application?.[0]?.receiver ?? [])
      .filter((receiver) => receiver.$['android:name'] === WIDGET_PROVIDER_CLASS)
      .flatMap((receiver) => receiver['intent-filter']?.[0]?.action ?? [])
      .map((action) => action.$['android:name']);
    assert.deepEqual(actions, ['android.appwidget.action.APPWIDGET_UPDATE']);
  });

  await runCheck('Android: a release build has only the permissions that the app uses', () => {
    assert.deepEqual(mergePermissions(releaseManifests), RELEASE_PERMISSIONS);
  });

  await runCheck('Android: a development build can reach Metro', async () => {
    const permissions = mergePermissions(await readManifests(directories, 'debug'));
    assert.ok(permissions.includes('android.permission.INTERNET'), 'INTERNET is missing.');
  });

  await runCheck('Android 11 and earlier: backup holds only the document directory', () =>
    assertXmlResource(appDirectory, 'android:fullBackupContent', {
      'full-backup-content': DOCUMENTS_ONLY_RULES,
    }),
  );

  await runCheck('Android 12 and later: backup and transfer hold only the document directory', () =>
    assertXmlResource(appDirectory, 'android:dataExtractionRules', {
      'data-extraction-rules': {
        'cloud-backup': DOCUMENTS_ONLY_RULES,
        'device-transfer': DOCUMENTS_ONLY_RULES,
      },
    }),
  );
}
