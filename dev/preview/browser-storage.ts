import type { KeyValueStorage } from '@/device/key-value-storage';

import { PREVIEW_PATHS } from './preview-paths';

const SEEDED_KEY = 'preview-seeded';

async function seedStorageOnce() {
  if (localStorage.getItem(SEEDED_KEY)) return;
  const response = await fetch(PREVIEW_PATHS.initialStorage);
  const entries: [string, string][] = await response.json();
  for (const [key, value] of entries) localStorage.setItem(key, value);
  localStorage.setItem(SEEDED_KEY, 'true');
}

/** Leaves the storage of a fresh install, which the next load does not seed. */
export function eraseBrowserStorage(): void {
  localStorage.clear();
  localStorage.setItem(SEEDED_KEY, 'true');
}

/** `localStorage`, filled on the first visit with the pairings of the demo players. */
export function createBrowserStorage(): KeyValueStorage {
  const seeded = seedStorageOnce();
  return {
    getAllKeys: () => seeded.then(() => Object.keys(localStorage)),
    getItem: (key) => seeded.then(() => localStorage.getItem(key)),
    setItem: (key, value) => seeded.then(() => localStorage.setItem(key, value)),
    removeItem: (key) => seeded.then(() => localStorage.removeItem(key)),
  };
}
