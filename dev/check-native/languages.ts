import assert from 'node:assert/strict';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { LANGUAGES } from '@/i18n/languages';

import { readTextFile } from './project';
import { readSystemStrings } from '../../plugins/with-system-strings';

/** Expo puts each localized string between double quotes without escaping it. */
function quoteString(text: string): string {
  assert.doesNotMatch(text, /["\\\n]/, `System string needs escaping: ${text}`);
  return `"${text}"`;
}

export async function checkAndroidLanguages(prebuildDirectory: string): Promise<void> {
  const mainDirectory = path.join(prebuildDirectory, 'android/app/src/main');
  assert.match(
    readTextFile(mainDirectory, 'AndroidManifest.xml'),
    /android:localeConfig="@xml\/locales_config"/,
  );
  const localeConfig = readTextFile(mainDirectory, 'res/xml/locales_config.xml');

  for (const language of LANGUAGES) {
    assert(localeConfig.includes(`name="${language}"`), `locales_config.xml lacks ${language}`);
    // `values-pt-BR` would fail the build: a region needs the BCP 47 form, `values-b+pt+BR`.
    const qualifier = `b+${language.replace('-', '+')}`;
    const { resources } = await AndroidConfig.Resources.readResourcesXMLAsync({
      path: path.join(mainDirectory, `res/values-${qualifier}/strings.xml`),
    });
    const expectedStrings = Object.entries(readSystemStrings(language).android);
    assert.deepEqual(
      resources.string?.map(({ $, _: text }) => [$.name, text]),
      expectedStrings.map(([name, text]) => [name, quoteString(text)]),
    );
  }
}

export function checkIosLanguages(prebuildDirectory: string): void {
  const infoPlist = readTextFile(prebuildDirectory, 'ios/Divan/Info.plist');
  const localizations = infoPlist.match(/<key>CFBundleLocalizations<\/key>.*?<\/array>/s)?.[0];
  const xcodeProject = readTextFile(prebuildDirectory, 'ios/Divan.xcodeproj/project.pbxproj');

  for (const language of LANGUAGES) {
    assert(localizations?.includes(`>${language}<`), `CFBundleLocalizations lacks ${language}`);
    const stringsPath = `${language}.lproj/InfoPlist.strings`;
    assert(xcodeProject.includes(stringsPath), `The Xcode project lacks ${stringsPath}`);
    const expectedStrings = Object.entries(readSystemStrings(language).ios);
    assert.deepEqual(
      readTextFile(prebuildDirectory, 'ios/Divan/Supporting', stringsPath).split('\n'),
      expectedStrings.map(([key, text]) => `${key} = ${quoteString(text)};`),
    );
  }
}
