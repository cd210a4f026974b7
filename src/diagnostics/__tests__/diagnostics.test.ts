import { startSimulatedApp } from '@dev/testing/test-app';
import { waitForPromise } from '@dev/testing/wait-until';

import { CHECK_IDS, getCheckStatus } from '../checks';

async function runChecks({ services: { diagnostics } }) {
  await waitForPromise(diagnostics.runChecks());
  const { findings, nextStep } = diagnostics.store.getState();
  return { nextStep, statuses: CHECK_IDS.map((id) => getCheckStatus(id, findings)) };
}

const denyPermission = ({ device }) => (device.discovery.permission = 'denied');
const cutLink = ({ device }) => device.sockets.setLinkState('cut');
const quitPlayer = ({ player }) => player.stop();
const startOtherPlayer = (app) => app.startPlayer({ name: 'Other', port: app.player.address.port });

it.each([
  ['none', []],
  ['allowLocalNetwork', [denyPermission, cutLink]],
  ['joinHomeNetwork', [({ device }) => device.network.setType('cellular')]],
  ['turnOffVpn', [({ device }) => device.network.setType('vpn'), cutLink]],
  ['wakeComputer', [quitPlayer, cutLink]],
  ['openPlayer', [quitPlayer]],
  ['checkFirewall', [cutLink]],
  ['confirmPlayer', [quitPlayer, startOtherPlayer]],
  ['restartPlayer', [({ player }) => player.faults.refusePolls()]],
  ['pairAgain', [({ player }) => player.revokePairings({ status: 403 })]],
  ['pairAgain', [({ player }) => player.revokePairings({ status: 503 })]],
])('gives the next step %s', async (expected, faults) => {
  const app = await startSimulatedApp();
  for (const addFault of faults) await addFault(app);
  expect((await runChecks(app)).nextStep).toBe(expected);
});

it('only warns about discovery when the player answers without it', async () => {
  const app = await startSimulatedApp();
  await app.player.stopAdvertising();
  expect(await runChecks(app)).toEqual({
    nextStep: 'none',
    statuses: ['passed', 'passed', 'warning', 'passed', 'passed'],
  });
});

describe('with no saved server', () => {
  it('asks to enable remote control when no player is advertised', async () => {
    const app = await startSimulatedApp({ isPaired: false, beforeLaunch: quitPlayer });
    expect(await runChecks(app)).toEqual({
      nextStep: 'enableRemoteControl',
      statuses: ['passed', 'passed', 'failed', 'skipped', 'skipped'],
    });
  });

  it('asks to pair when a player answers', async () => {
    const app = await startSimulatedApp({ isPaired: false });
    expect((await runChecks(app)).nextStep).toBe('pair');
  });
});

it('stops browsing and gives no step when cancelled', async () => {
  const { device, services } = await startSimulatedApp({
    isPaired: false,
    beforeLaunch: quitPlayer,
  });
  const run = services.diagnostics.runChecks();
  await jest.advanceTimersByTimeAsync(1000);
  services.diagnostics.cancelChecks();
  await run;
  expect(device.discovery.getBrowseCount()).toBe(0);
  expect(services.diagnostics.store.getState().nextStep).toBeNull();
});

it('reports codes only, and so no secret or name', async () => {
  const app = await startSimulatedApp();
  await runChecks(app);
  expect(app.services.diagnostics.getReport('1.0.0').split('\n')).toEqual([
    'Divan 1.0.0',
    'system: android 35',
    expect.stringMatching(/^player: itunes, protocol [\d.]+, port \d+, pairing verified$/),
    'permission: passed (granted)',
    'network: passed (wifi)',
    'discovery: passed (found)',
    'reachability: passed (answered)',
    'login: passed (accepted)',
    'next step: none',
  ]);
});
