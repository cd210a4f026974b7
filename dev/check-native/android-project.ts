import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { WIDGET_NAMES } from '@/native/widgets/widget-names';

import { findLinkedManifests, getKotlinPath } from './autolinking';
import { PROJECT_DIRECTORY, readTextFile } from './project';
import { REQUIRED_PERMISSIONS } from '../../plugins/android-permissions';

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

const MAIN_DIRECTORY = 'android/app/src/main';

function readAppManifest(prebuildDirectory: string) {
  return readAndroidManifestAsync(
    path.join(prebuildDirectory, MAIN_DIRECTORY, 'AndroidManifest.xml'),
  );
}

/** Only Gradle merges manifests, so each is read on its own. Maven dependencies are not covered. */
export async function checkPermissions(prebuildDirectory: string): Promise<void> {
  const manifests = await Promise.all([
    readAppManifest(prebuildDirectory),
    ...findLinkedManifests().map(readAndroidManifestAsync),
  ]);
  const declarations = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const permissions = new Set(declarations.map(({ $ }) => $['android:name']));
  for (const { $ } of declarations) {
    if ($['tools:node'] === 'remove') permissions.delete($['android:name']);
  }
  assert.deepEqual([...permissions].sort(), [...REQUIRED_PERMISSIONS].sort());
}

export async function checkApplication(prebuildDirectory: string): Promise<void> {
  const { $ } = getMainApplicationOrThrow(await readAppManifest(prebuildDirectory));
  assert.equal($['android:allowBackup'], 'false');
  assert.equal($['android:usesCleartextTraffic'], 'true');
  assert.match(
    readTextFile(prebuildDirectory, 'android/gradle.properties'),
    /^android\.minSdkVersion=26$/m,
  );
  assert.doesNotMatch(
    readTextFile(prebuildDirectory, 'android/app/build.gradle'),
    /google-services/,
  );
}

export async function checkService(prebuildDirectory: string): Promise<void> {
  const { manifest } = await readAndroidManifestAsync(
    path.join(PROJECT_DIRECTORY, 'modules/media-controls/android/src/main/AndroidManifest.xml'),
  );
  const service = manifest.application?.[0]?.service?.[0]?.$;
  assert(service, 'modules/media-controls declares no service');
  assert.equal(service['android:exported'], 'false');
  assert.equal(service['android:foregroundServiceType'], 'connectedDevice');
  assertFileExists(getKotlinPath('media-controls', service['android:name']));
  // The service looks its icon up by name at run time.
  assertFileExists(
    path.join(prebuildDirectory, MAIN_DIRECTORY, 'res/drawable-mdpi/notification_icon.png'),
  );
}

export async function checkWidgets(prebuildDirectory: string): Promise<void> {
  const { receiver = [] } = getMainApplicationOrThrow(await readAppManifest(prebuildDirectory));
  assert.deepEqual(
    receiver.map(({ $ }) => [$['android:name'], $['android:exported']]),
    WIDGET_NAMES.map((name) => [`.widget.${name}`, 'false']),
  );
  for (const name of WIDGET_NAMES) {
    const providerPath = `res/xml/widgetprovider_${name.toLowerCase()}.xml`;
    assert.match(
      readTextFile(prebuildDirectory, MAIN_DIRECTORY, providerPath),
      /widgetCategory="home_screen\|keyguard"/,
    );
  }
}

/** Gradle merges providers by name, and fails on an attribute whose values differ. */
export function checkWidgetImageProvider(): void {
  const manifestPath = 'android/src/main/AndroidManifest.xml';
  const libraryDirectory = 'node_modules/react-native-android-widget';
  const libraryManifest = readTextFile(PROJECT_DIRECTORY, libraryDirectory, manifestPath);
  const moduleManifest = readTextFile(PROJECT_DIRECTORY, 'modules/widget-access', manifestPath);
  for (const manifest of [libraryManifest, moduleManifest]) {
    assert.match(manifest, /name="(com\.reactnativeandroidwidget)?\.RNWidgetImageProvider"/);
    assert.match(manifest, /authorities="\$\{applicationId\}\.rnwidget\.imageprovider"/);
    assert.match(manifest, /exported="true"/);
  }
  assert.match(moduleManifest, /permission="android\.permission\.BIND_APPWIDGET"/);
}

/** An undefined string resource would fail the Gradle build. */
export function checkStringResources(prebuildDirectory: string): void {
  const strings = readTextFile(prebuildDirectory, MAIN_DIRECTORY, 'res/values/strings.xml');
  const manifest = readTextFile(prebuildDirectory, MAIN_DIRECTORY, 'AndroidManifest.xml');
  for (const [, name] of (manifest + strings).matchAll(/@string\/(\w+)/g)) {
    assert(strings.includes(`name="${name}"`), `String resource ${name} is not defined`);
  }
}

function assertFileExists(filePath: string) {
  assert(existsSync(filePath), `${filePath} does not exist`);
}
