import { useStore } from 'zustand';

import { createRequiredContext } from '@/context/create-required-context';

import type { Settings } from './settings';
import type { SettingValues } from './settings-schema';

const [SettingsProvider, useSettings] = createRequiredContext<Settings>('Settings');
export { SettingsProvider };

export function useSetting<Key extends keyof SettingValues>(key: Key) {
  const { store, setSetting } = useSettings();
  const value = useStore(store, (values) => values[key]);
  const setValue = (newValue: SettingValues[Key]) => setSetting(key, newValue);
  return [value, setValue] as const;
}
