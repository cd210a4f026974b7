import { startSimulatedApp } from '@dev/testing/test-app';
import { waitForPromise, waitUntil } from '@dev/testing/wait-until';

const FAULT_DURATION_MS = 90_000;

const FAULTS = {
  'a player restart': ({ player }) => player.restart({ port: 0 }),
  'a silent link': ({ player }) => player.faults.goSilent(),
  'refused polls': ({ player }) => player.faults.refusePolls(),
  'unreadable replies': ({ player }) => player.faults.replaceReply('', { body: '<html>' }),
  'a lost network': ({ device }) => device.network.setType('none'),
  'a full disk': ({ device }) => Object.assign(device.storage, { isFull: true }),
  'a damaged record': ({ device }) => device.storage.entries.set('servers:v1:AB12', '{'),
};

it.each(Object.keys(FAULTS))('keeps the pairing, settings and scenes through %s', async (fault) => {
  const app = await startSimulatedApp();
  await waitUntil(() => app.services.speakers.store.getState().speakers?.length);
  app.services.speakers.saveScene('Dinner');
  app.services.settings.setSetting('theme', 'dark');
  await app.services.records.flushWrites();

  await FAULTS[fault](app);
  await jest.advanceTimersByTimeAsync(FAULT_DURATION_MS);
  app.player.faults.removeAll();
  app.device.network.setType('wifi');
  const { settings, speakers } = await waitForPromise(app.restartApp());

  await app.waitForSession({ state: 'connected' });
  expect(settings.store.getState().theme).toBe('dark');
  await waitUntil(() =>
    expect(speakers.store.getState().scenes).toMatchObject([{ name: 'Dinner' }]),
  );
});
