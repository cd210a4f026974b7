import type { Device } from '@/device/device';
import { combineSubscriptions, type Unsubscribe } from '@/device/unsubscribe';
import { activateLanguage } from '@/i18n/i18n';
import { matchLanguage } from '@/i18n/languages';

import type { Settings } from './settings';

/** Keeps the catalogue on the chosen language, or on the system's, which can change while away. */
export function syncLanguage(settings: Settings, { system, lifecycle }: Device): Unsubscribe {
  function applyLanguage() {
    const preference = settings.store.getState().language;
    const languageTags = system.getLanguageTags();
    const language = preference === 'system' ? matchLanguage(languageTags) : preference;
    activateLanguage(language, languageTags);
  }

  applyLanguage();
  return combineSubscriptions([
    settings.store.subscribe(applyLanguage),
    lifecycle.subscribe(applyLanguage),
  ]);
}
