import type { Device } from '@/device/device';
import type { Unsubscribe } from '@/device/unsubscribe';
import { i18n } from '@/i18n/i18n';
import { matchLanguage } from '@/i18n/languages';

import type { Settings } from './settings';

/** Keeps the catalogue on the chosen language, or on the system's, which can change while away. */
export function syncLanguage(settings: Settings, { system, lifecycle }: Device): Unsubscribe {
  function applyLanguage() {
    const preference = settings.store.getState().language;
    const language = preference === 'system' ? matchLanguage(system.getLanguageTags()) : preference;
    if (language !== i18n.language) void i18n.changeLanguage(language);
  }

  applyLanguage();
  const subscriptions = [
    settings.store.subscribe(applyLanguage),
    lifecycle.subscribe(applyLanguage),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
