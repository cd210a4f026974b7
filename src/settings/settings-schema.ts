import * as v from 'valibot';

import { LANGUAGES } from '@/i18n/languages';
import { LIST_ORDERS } from '@/player/library';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export const LANGUAGE_PREFERENCES = ['system', ...LANGUAGES] as const;
export const VIEW_MODES = ['list', 'grid'] as const;

/** Each fallback is the setting's default. It also replaces an invalid stored value. */
const settingsSchema = v.object({
  theme: v.fallback(v.picklist(THEME_PREFERENCES), 'system'),
  language: v.fallback(v.picklist(LANGUAGE_PREFERENCES), 'system'),
  notification: v.fallback(v.boolean(), true),
  lockControls: v.fallback(v.boolean(), true),
  pauseOnCall: v.fallback(v.boolean(), false),
  keepAwake: v.fallback(v.boolean(), false),
  volumeKeys: v.fallback(v.boolean(), true),
  dragByArt: v.fallback(v.boolean(), false),
  watchBridge: v.fallback(v.boolean(), false),
  viewMode: v.fallback(v.picklist(VIEW_MODES), 'list'),
  sort: v.fallback(v.picklist(LIST_ORDERS), 'name'),
  lastServerId: v.fallback(v.nullable(v.string()), null),
});

export type SettingValues = v.InferOutput<typeof settingsSchema>;

export function parseSettings(storedValues: Record<string, unknown>): SettingValues {
  return v.parse(settingsSchema, storedValues);
}
