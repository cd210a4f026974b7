import without from 'lodash/without';

import { PROFILE_NAMES } from '@dev/fake-player/profiles/profiles';
import { startSimulatedApp } from '@dev/testing/test-app';

/** Runs one untouched minute of playback, with the rating and the queue on screen. */
async function runIdleMinute(profile) {
  const { device, player, services } = await startSimulatedApp({ profile });
  player.playAlbum('Low Tide Almanac');
  services.playback.rating.watchRating();
  services.queue.observeContents();
  await jest.advanceTimersByTimeAsync(10_000);

  player.requests.length = 0;
  const setItem = jest.spyOn(device.storage, 'setItem');
  await jest.advanceTimersByTimeAsync(60_000);
  return { player, setItem };
}

it.each(without(PROFILE_NAMES, 'rhythmbox'))(
  'sends at most two requests to %s',
  async (profile) => {
    const { player } = await runIdleMinute(profile);
    expect(player.requests.length).toBeLessThanOrEqual(2);
  },
);

describe('on Rhythmbox, which answers the poll every second', () => {
  it('sends at most twelve other requests', async () => {
    const { player } = await runIdleMinute('rhythmbox');
    const pollCount = player.getRequests('playstatusupdate').length;
    expect(player.requests.length - pollCount).toBeLessThanOrEqual(12);
  });

  it('writes nothing to storage', async () => {
    const { setItem } = await runIdleMinute('rhythmbox');
    expect(setItem).not.toHaveBeenCalled();
  });
});
