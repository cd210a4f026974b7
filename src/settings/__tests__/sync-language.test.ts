import { i18n } from '@/i18n/i18n';
import { startSimulatedApp } from '@dev/testing/test-app';
import { waitForPromise } from '@dev/testing/wait-until';

function setSystemLanguage(device, languageTag) {
  device.system.getLanguageTags = () => [languageTag];
}

function startAppWithSystemLanguage(languageTag) {
  return startSimulatedApp({
    beforeLaunch: ({ device }) => setSystemLanguage(device, languageTag),
  });
}

function changeSystemLanguageInBackground(device, languageTag) {
  device.lifecycle.setForeground(false);
  setSystemLanguage(device, languageTag);
  device.lifecycle.setForeground(true);
}

test.each([
  ['de-AT', 'Jetzt läuft'],
  ['pt-PT', 'Tocando agora'],
  ['sv-SE', 'Now Playing'],
])('a system set to %s shows "%s"', async (languageTag, expected) => {
  await startAppWithSystemLanguage(languageTag);
  expect(i18n.t('shell.nowPlaying')).toBe(expected);
});

test('follows a system language that changed while the app was in the background', async () => {
  const { device } = await startAppWithSystemLanguage('de-DE');
  changeSystemLanguageInBackground(device, 'ja-JP');
  expect(i18n.t('shell.nowPlaying')).toBe('再生中');
});

test('a chosen language overrides a change of the system language', async () => {
  const { device, services } = await startAppWithSystemLanguage('de-DE');
  services.settings.setSetting('language', 'es');
  changeSystemLanguageInBackground(device, 'ja-JP');
  expect(i18n.t('shell.nowPlaying')).toBe('Ahora suena');
});

test('returns to the system language', async () => {
  const { services } = await startAppWithSystemLanguage('de-DE');
  services.settings.setSetting('language', 'es');
  services.settings.setSetting('language', 'system');
  expect(i18n.t('shell.nowPlaying')).toBe('Jetzt läuft');
});

test('a widget uses the system language', async () => {
  const { device } = await startAppWithSystemLanguage('de-DE');
  await waitForPromise(device.glance.controls.addWidget());
  expect(device.glance.store.getState().widget.title).toBe('Keine Wiedergabe');
});
