import range from 'lodash/range';

import {
  chooseAction,
  closeDialog,
  denyLocalNetwork,
  readPairingCode,
  refusePermissionPrompts,
  submitDialogText,
} from '../actions';
import { getButton, getHeading, getRow, getSwitch } from '../locators';

export const SETUP_SCENARIOS = {
  async 'First launch'({ page, home, t, inspectState, inspectDialog }) {
    await home.openApp();
    await inspectState('Players, scanning', getHeading(page, t('servers.title')));
    await inspectState('Players, empty', getHeading(page, t('servers.empty.title')));

    await getButton(page, t('servers.address.title')).click();
    await inspectDialog('Address dialog');
    await submitDialogText(page, '127.0.0.1:99999');
    await inspectState('Address dialog, error', page.getByRole('alert'));
    await closeDialog(page);

    await denyLocalNetwork(page);
    await getButton(page, t('servers.rescan')).click();
    const permissionHeading = getHeading(page, t('connection.steps.allowLocalNetwork.title'));
    await inspectState('Players, permission denied', permissionHeading);
    await getButton(page, t('connection.help.title')).click();
    await getHeading(page, t('connection.help.checks')).waitFor();
    await inspectState('Connection help, failed', permissionHeading);
  },

  async Pairing({ page, home, t, inspectState, inspectDialog }) {
    const player = await home.startPlayer();
    player.revokePairings({ status: 503 });
    await page.clock.install();
    await home.openApp({ pairedPlayers: [player] });
    const code = await readPairingCode(page);
    await inspectState('Pairing, login refused', getButton(page, t('pairing.tryAgain')));

    await player.enterPairingCode(code === '0000' ? '1111' : '0000');
    await inspectState('Pairing, wrong code', page.getByText(t('pairing.wrongCode')));

    await getButton(page, t('pairing.otherPlayer')).click();
    await inspectDialog('Player kind sheet');
    await closeDialog(page);

    await page.clock.fastForward(120_000);
    await inspectState('Pairing, expired', getHeading(page, t('pairing.failures.timedOut.title')));
  },

  async Players({ page, home, t, inspectState, inspectDialog }) {
    const pairedPlayers = [await home.startPlayer({ name: 'Study' }), await home.startPlayer()];
    await home.startPlayer({ name: 'Attic Server', profile: 'owntone', isPaired: false });
    await home.openApp({ pairedPlayers, path: '/servers' });
    await inspectState('Players', getRow(page, 'Attic Server'));

    const menuButton = getButton(page, t('common.moreActionsFor', { name: 'Study' }));
    await menuButton.click();
    await inspectDialog('Player menu');
    await chooseAction(page, t('common.rename'));
    await inspectDialog('Rename player dialog', t('servers.renameTitle'));
    await closeDialog(page);
    await menuButton.click();
    await chooseAction(page, t('servers.forget'));
    await inspectDialog('Forget player dialog', t('servers.forgetTitle', { name: 'Study' }));
    await closeDialog(page);

    await getRow(page, 'Attic Server').click();
    await inspectState('Pairing', page.getByRole('timer'));
  },

  async 'Player limit'({ page, home, t, inspectState, inspectDialog }) {
    const pairedPlayers = await Promise.all(
      range(10).map((index) => home.startPlayer({ name: `Room ${index}` })),
    );
    const newPlayer = await home.startPlayer({ name: 'Garden', isPaired: false });
    await home.openApp({ pairedPlayers, path: '/pairing' });
    await newPlayer.enterPairingCode(await readPairingCode(page));
    await inspectState('Pairing, player limit', getHeading(page, t('servers.limit.title')));
    await getButton(page, t('servers.limit.choose')).click();
    await inspectDialog('Player limit sheet');
  },

  async 'Unknown player'({ page, home, t, inspectState, inspectDialog }) {
    const player = await home.startPlayer();
    player.faults.stall('/login');
    await home.openApp({ pairedPlayers: [player] });
    await player.stop();
    const offlineHeading = getHeading(page, t('playback.idle.offline.title'));
    await inspectState('Now Playing, player closed', offlineHeading);

    await home.startPlayer({ name: 'Other', profile: 'owntone', port: player.address.port });
    await page.reload();
    await inspectDialog('Identity dialog', t('connection.identity.title'));
  },

  async Settings({ page, launchApp, t, inspectState, inspectDialog }) {
    await launchApp({ path: '/settings' });
    await inspectState('Settings', getButton(page, t('playback.pause')));
    await getRow(page, t('settings.language')).click();
    await inspectDialog('Language sheet');
    await closeDialog(page);

    await refusePermissionPrompts(page);
    await getSwitch(page, t('glance.settings.pauseOnCall')).click();
    await inspectDialog('Permission denied dialog');
    await closeDialog(page);
    await getSwitch(page, t('glance.settings.lockControls')).click();
    await inspectDialog('Notification dialog');
    await closeDialog(page);

    await getButton(page, t('connection.help.title')).click();
    await inspectState('Connection help', getHeading(page, t('connection.steps.none.title')));
    await getButton(page, t('common.back')).click();
    await inspectState('Settings, scrolled', getHeading(page, t('settings.title')));
    await getButton(page, t('settings.about.title')).click();
    await inspectState('About', getHeading(page, t('settings.about.title')));
  },

  async 'No player'({ page, home, t, inspectState }) {
    await home.openApp({ path: '/library/songs' });
    await inspectState('Library, no player', getHeading(page, t('library.noPlayer.title')));
  },
};
