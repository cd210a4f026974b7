import { createRecordStorage } from '@/storage/record-storage';
import { createMemoryStorage } from '@dev/stand-ins/memory-storage';

import { createSettings } from '../settings';

async function loadSettings(storage) {
  const records = createRecordStorage(storage, jest.fn());
  const settings = createSettings(records);
  await settings.loadSettings();
  return { settings, records };
}

it('starts with safe defaults', async () => {
  const { settings } = await loadSettings(createMemoryStorage());
  expect(settings.store.getState()).toMatchObject({
    theme: 'system',
    pauseOnCall: false,
    lastServerId: null,
  });
});

it('keeps a change across a restart', async () => {
  const storage = createMemoryStorage();
  const { settings, records } = await loadSettings(storage);
  settings.setSetting('theme', 'dark');
  await records.flushWrites();
  expect((await loadSettings(storage)).settings.store.getState().theme).toBe('dark');
});

it('resets only the setting whose stored value is invalid', async () => {
  const storage = createMemoryStorage();
  storage.entries.set('settings:v1:theme', '"sepia"').set('settings:v1:viewMode', '"grid"');
  const { settings } = await loadSettings(storage);
  expect(settings.store.getState()).toMatchObject({ theme: 'system', viewMode: 'grid' });
});
