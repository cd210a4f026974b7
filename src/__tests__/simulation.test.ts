import fc from 'fast-check';
import noop from 'lodash/noop';
import range from 'lodash/range';

import { createLibrary } from '@dev/fake-player/library/create-library';
import { PROFILE_NAMES } from '@dev/fake-player/profiles/profiles';
import { getFuzzOptions } from '@dev/testing/fuzz-options';
import { startSimulatedApp } from '@dev/testing/test-app';
import { runCleanups } from '@dev/testing/test-cleanup';

const MAX_STEP_COUNT = 30;
const QUEUED_TITLES = range(2 * MAX_STEP_COUNT).map((index) => `Queued ${index}`);
/** Each step appends its own track, so a repeated command shows as a duplicate. */
const APPENDED_TITLES = range(MAX_STEP_COUNT).map((index) => `Appended ${index}`);
/** Longer than a poll renewal, the longest backoff and the login window together. */
const SETTLE_DURATION_MS = 180_000;

const library = createLibrary(
  [...QUEUED_TITLES, ...APPENDED_TITLES].map((title) => ({ title, durationMs: 36_000_000 })),
);

const COMMANDS = {
  skip: (client) => client.skipToNext(),
  play: (client) => client.play(),
  pause: (client) => client.pause(),
  async append(client, { player }, stepIndex) {
    const [{ id: libraryId }] = await client.getLibraries();
    const items = [{ libraryId, id: String(player.getTrack(APPENDED_TITLES[stepIndex]).id) }];
    await client.playMedia({ mode: 'append', target: { type: 'itemList', items } });
  },
};

const EVENTS = {
  skipAtComputer: ({ player }) => player.isRunning() && player.skipToNext(),
  pauseAtComputer: ({ player }) => player.pause(),
  resumeAtComputer: ({ player }) => player.isRunning() && player.resume(),
  quitPlayer: ({ player }) => player.stop(),
  restartPlayer: ({ player }) => player.restart(),
  movePlayer: ({ player }) => player.restart({ port: 0 }),
  expireSessions: ({ player }) => player.faults.expireSessions(),
  dropReply: ({ player }) => player.faults.dropReply('', { times: 1 }),
  dropCommandReply: ({ player }) => player.faults.dropReply(/nextitem|command=add/, { times: 1 }),
  closeOnNextRequest: ({ player }) => player.faults.closeOnNextRequest(),
  delayRequests: ({ player }) => player.faults.delay('', 3000, { times: 3 }),
  refusePolls: ({ player }) => player.faults.refusePolls(),
  cutLink: ({ device }) => device.sockets.setLinkState('cut'),
  silenceLink: ({ device }) => device.sockets.setLinkState('silent'),
  loseNetwork: ({ device }) => device.network.setType('none'),
  enterBackground: ({ device }) => device.lifecycle.setForeground(false),
  enterForeground: ({ device }) => device.lifecycle.setForeground(true),
  async removeFaults({ device, player }) {
    player.faults.removeAll();
    device.sockets.setLinkState('up');
    if (device.network.getType() !== 'wifi') device.network.setType('wifi');
    await player.start();
  },
};

const steps = fc.array(
  fc.record({
    action: fc.oneof(
      { weight: 3, arbitrary: fc.constantFrom(...Object.keys(COMMANDS)) },
      { weight: 3, arbitrary: fc.constantFrom(...Object.keys(EVENTS)) },
      { weight: 1, arbitrary: fc.constant('removeFaults') },
    ),
    pauseMs: fc.constantFrom(0, 10, 30, 70, 500, 2500, 12_000),
  }),
  { minLength: 1, maxLength: MAX_STEP_COUNT, size: 'max' },
);

/** Runs the steps, removes all faults and lets the app settle. */
async function runSimulation(profile, stepList) {
  const app = await startSimulatedApp({
    profile,
    library,
    beforeLaunch: ({ player }) => player.playTracks(QUEUED_TITLES),
  });
  const { session } = app.services;
  const commands = [];

  function sendCommand(action, stepIndex) {
    const command = { action, runCount: 0, isSettled: false };
    commands.push(command);
    const result = session.runOperation((client) => {
      command.runCount += 1;
      return COMMANDS[action](client, app, stepIndex);
    });
    void result.then(session.refreshStatus, noop).then(() => (command.isSettled = true));
  }

  for (const [stepIndex, { action, pauseMs }] of stepList.entries()) {
    if (action in COMMANDS) sendCommand(action, stepIndex);
    else await EVENTS[action](app);
    await jest.advanceTimersByTimeAsync(pauseMs);
  }
  await EVENTS.removeFaults(app);
  if (!app.device.lifecycle.isForeground()) EVENTS.enterForeground(app);
  await jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS);
  return { ...app, commands };
}

function expectNoRepeatedCommand({ player, commands }) {
  expect(commands.filter(({ runCount, isSettled }) => runCount > 1 || !isSettled)).toEqual([]);

  const sentSkips = commands.filter(({ action, runCount }) => action === 'skip' && runCount > 0);
  const acceptedSkips = player.getRequests('nextitem').filter(({ status }) => (status ?? 0) < 400);
  expect(acceptedSkips.length).toBeLessThanOrEqual(sentSkips.length);

  const queueTitles = player.getQueueTitles();
  expect(queueTitles).toEqual([...new Set(queueTitles)]);
}

function expectSameState({ player, getSessionState }) {
  const { state: playState, title } = player.getPlayback();
  expect(getSessionState()).toMatchObject({
    state: 'connected',
    problem: null,
    nowPlaying: { playState, title: title ?? '' },
  });
}

it('applies each command of a run without faults', async () => {
  const stepList = ['skip', 'append', 'pause'].map((action) => ({ action, pauseMs: 2500 }));
  const { player } = await runSimulation('itunes12', stepList);
  expect(player.getPlayback()).toMatchObject({ state: 'paused', title: QUEUED_TITLES[1] });
  expect(player.getQueueTitles()).toContain(APPENDED_TITLES[1]);
});

it('repeats no command and ends in the player’s state, whatever the faults', async () => {
  const property = fc.asyncProperty(fc.constantFrom(...PROFILE_NAMES), steps, async (...inputs) => {
    const result = await runSimulation(...inputs);
    // Asserted here and not in the clean-up, so that fast-check prints the seed.
    expect(result.player.violations.splice(0)).toEqual([]);
    expectNoRepeatedCommand(result);
    expectSameState(result);
  });
  await fc.assert(property.afterEach(runCleanups), getFuzzOptions(60));
});
