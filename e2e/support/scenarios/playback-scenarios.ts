import {
  chooseAction,
  closeDialog,
  runPhoneControl,
  setNetworkType,
  showSideBar,
  submitDialogText,
} from '../actions';
import { expect } from '../fixtures';
import { getButton, getCheckbox, getHeading, getRow, getSlider, getSwitch } from '../locators';

const SPEAKERS = [
  { name: 'Computer', isActive: true, level: 60 },
  { name: 'Kitchen', isActive: true, level: 30 },
  { name: 'Upstairs Guest Bedroom Ceiling Speakers', level: 45 },
  { name: 'Den TV', level: 20, isTvBox: true },
];

export const PLAYBACK_SCENARIOS = {
  async 'Now Playing'({ page, launchApp, t, inspectState, inspectDialog }) {
    const player = await launchApp();
    await inspectState('Now Playing', getButton(page, t('playback.pause')));

    await getButton(page, t('common.moreActions')).click();
    await inspectDialog('Now Playing menu');
    await chooseAction(page, t('playback.sleep.title'));
    await inspectDialog('Sleep timer sheet', t('playback.sleep.title'));
    player.setShuffle(true);
    player.setRepeat('one');
    await chooseAction(page, t('playback.sleep.endOfTrack'));
    await runPhoneControl(page, 'pressVolumeKey', 'up');
    await inspectState('Now Playing, overlays', getButton(page, t('playback.repeat.one')));

    const sideBar = await showSideBar(page, t);
    await expect(sideBar).toBeInViewport({ ratio: 1 });
    await inspectState('Side bar', sideBar);
  },

  async 'Track kinds'({ page, home, t, inspectState }) {
    const player = await home.startPlayer();
    const releaseLogin = player.faults.stall('/login');
    await home.openApp({ pairedPlayers: [player] });
    await inspectState('Now Playing, connecting', getButton(page, t('common.moreActions')));
    releaseLogin();
    await inspectState('Now Playing, stopped', getButton(page, t('library.shuffleAll')));

    const inspectTrack = (stateName) =>
      inspectState(stateName, getHeading(page, player.getPlayback().title));
    player.playAlbum('Blank Pages');
    await inspectTrack('Now Playing, white cover');
    player.playAlbum('Lights Out');
    await inspectTrack('Now Playing, black cover');
    player.playTrack('voice memo 014');
    await inspectTrack('Now Playing, no cover or tags');
    player.playTrack(player.getTracks().findLast(({ title }) => title.includes('New World')).title);
    await inspectTrack('Now Playing, long title');
    player.playTrack('Tape Hiss');
    await inspectTrack('Now Playing, podcast');
    player.playTrack('Blue Hour FM');
    await inspectTrack('Now Playing, radio');
  },

  async 'Up Next'({ page, home, t, inspectState, inspectDialog }) {
    const player = await home.startPlayer();
    player.playAlbum('Low Tide Almanac');
    player.playNext(['Café à Minuit', 'Siesta']);
    const releaseQueue = player.faults.stall('playqueue-contents');
    await home.openApp({ pairedPlayers: [player], path: '/up-next' });
    await inspectState('Up Next, loading', getButton(page, t('playback.pause')));
    releaseQueue();
    await page.reload();
    await inspectState('Up Next', getRow(page, 'Siesta'));

    await getButton(page, t('queue.actions.reorder', { name: 'Siesta' })).click();
    await inspectDialog('Queued track menu');
    await closeDialog(page);
    await getButton(page, t('common.moreActionsFor', { name: t('queue.section.coming') })).click();
    await inspectDialog('Queue section menu');
    await closeDialog(page);

    const historySwitch = getSwitch(page, t('queue.history.title'));
    await historySwitch.click();
    await inspectState('History, empty', getHeading(page, t('queue.history.emptyTitle')));
    const playedTitle = player.getPlayback().title;
    player.endTrack();
    await inspectState('History', getRow(page, playedTitle));
    await getButton(page, t('common.moreActionsFor', { name: playedTitle })).click();
    await inspectDialog('Played track menu');
    await closeDialog(page);

    await historySwitch.click();
    await getButton(page, t('common.moreActions')).click();
    await inspectDialog('Queue menu');
    await chooseAction(page, t('queue.actions.clearQueue'));
    await inspectState('Up Next, empty', getHeading(page, t('queue.empty.title')));

    player.faults.replaceReply('playqueue-contents', { status: 500 });
    await page.reload();
    await inspectState('Up Next, error', page.getByText(t('errors.player.requestFailed')));
  },

  async Speakers({ page, launchApp, t, inspectState, inspectDialog }) {
    const player = await launchApp({ speakers: SPEAKERS, path: '/speakers' });
    await inspectState('Speakers', getCheckbox(page, 'Kitchen'));

    await getButton(page, t('common.moreActionsFor', { name: 'Kitchen' })).click();
    await inspectDialog('Speaker menu');
    await chooseAction(page, t('speakers.cap.title'));
    await inspectDialog('Volume limit dialog', t('speakers.cap.title'));
    await chooseAction(page, t('common.save'));

    await getRow(page, t('speakers.scenes.saveTitle')).click();
    await inspectDialog('Scene name dialog');
    await submitDialogText(page, 'Dinner');
    await getButton(page, t('common.moreActionsFor', { name: 'Dinner' })).click();
    await inspectDialog('Scene menu', 'Dinner');
    await closeDialog(page);
    await inspectState('Speakers, scene and limit', getRow(page, 'Dinner'));

    player.setSpeakerFailure('Kitchen', 'needsPassword');
    await inspectState('Speakers, failed speaker', getButton(page, t('speakers.dismiss')));
  },

  async 'Speakers, unavailable'({ page, home, t, inspectState }) {
    const player = await home.startPlayer({ speakers: [] });
    const releaseSpeakers = player.faults.stall('getspeakers');
    await home.openApp({ pairedPlayers: [player], path: '/speakers' });
    await inspectState('Speakers, loading', getHeading(page, t('shell.speakers')));
    releaseSpeakers();
    await inspectState('Speakers, empty', getHeading(page, t('speakers.emptyTitle')));
    player.faults.replaceReply('getspeakers', { status: 500 });
    await getButton(page, t('common.retry')).click();
    await inspectState('Speakers, error', getHeading(page, t('errors.loadFailedTitle')));
  },

  async 'Limited player'({ page, launchApp, t, inspectState, openDestination }) {
    await launchApp({ profile: 'rhythmbox' });
    await inspectState('Now Playing, few controls', getButton(page, t('playback.pause')));
    await openDestination('shell.speakers');
    await inspectState('Speakers, fixed', page.getByText(t('speakers.fixedSpeakerHint')));
  },

  async Offline({ page, launchApp, t, inspectState, openDestination }) {
    await launchApp({ path: '/library/songs' });
    await getSlider(page, t('library.jumpToLetter')).waitFor();
    await setNetworkType(page, 'none');
    const banner = page.getByText(t('connection.problems.offHomeNetwork'));
    await inspectState('Songs, offline', banner);

    for (const [stateName, labelKey] of [
      ['Genres, offline and not loaded', 'library.sections.genres'],
      ['Up Next, offline', 'shell.upNext'],
      ['Speakers, offline', 'shell.speakers'],
    ]) {
      await openDestination(labelKey);
      await inspectState(stateName, getHeading(page, t(labelKey)));
    }
    await openDestination('shell.nowPlaying');
    await inspectState('Now Playing, offline', getSlider(page, t('playback.position')));
  },
};
