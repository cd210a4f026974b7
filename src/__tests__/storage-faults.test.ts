import { i18n } from '@/i18n/i18n';
import { startTestApp } from '@dev/testing/test-app';
import { waitUntil } from '@dev/testing/wait-until';

it('loses only the server whose record is damaged', async () => {
  const app = await startTestApp();
  const { serverId } = await app.addPairedPlayer();
  await app.restartApp(() => app.device.storage.entries.set(`servers:v1:${serverId}`, '{"serv'));
  await app.waitForSession({ serverId: app.serverId, state: 'connected' });
  expect(app.noticeMessages).toEqual([i18n.t('errors.storage.damaged')]);
});

it('starts disconnected when the last server’s record is damaged', async () => {
  const { device, serverId, restartApp, getSessionState } = await startTestApp();
  await restartApp(() => device.storage.entries.set(`servers:v1:${serverId}`, '[]'));
  expect(getSessionState().state).toBe('disconnected');
});

it('replaces a damaged snapshot without a notice', async () => {
  const app = await startTestApp();
  await app.restartApp(() => app.device.storage.entries.set(`snapshots:v1:${app.serverId}`, '{}'));
  await app.waitForSession({ state: 'connected' });
  expect(app.noticeMessages).toEqual([]);
});

it('reports and keeps a record from a newer version', async () => {
  const { device, noticeMessages, restartApp, waitForSession } = await startTestApp();
  await restartApp(() => device.storage.entries.set('servers:v2:AB12', '{"future":true}'));
  await waitForSession({ state: 'connected' });
  expect(noticeMessages).toEqual([i18n.t('errors.storage.newerVersion')]);
  expect(device.storage.entries.get('servers:v2:AB12')).toBe('{"future":true}');
});

it('loses nothing when storage cannot be read for one launch', async () => {
  const { device, restartApp, waitForSession } = await startTestApp();
  const getItem = jest.spyOn(device.storage, 'getItem');
  await restartApp(() => getItem.mockRejectedValue(new Error('database is locked')));
  await restartApp(() => getItem.mockRestore());
  await waitForSession({ state: 'connected' });
});

it('saves a pairing that was made on a full disk once there is room', async () => {
  const app = await startTestApp({ isPaired: false });
  const { device, player } = app;
  device.storage.isFull = true;
  await player.enterPairingCode(await app.startPairing());
  await app.waitForSession({ state: 'connected' });
  expect(app.noticeMessages).toContain(i18n.t('errors.storage.writeFailed'));

  device.storage.isFull = false;
  device.lifecycle.setForeground(true);
  await waitUntil(() => {
    expect([...device.storage.entries.values()].join()).toContain(player.getPairedGuids()[0]);
  });
});
