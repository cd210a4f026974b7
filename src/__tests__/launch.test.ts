import { PROFILE_NAMES } from '@dev/fake-player/profiles/profiles';
import { startTestApp } from '@dev/testing/test-app';

it.each(PROFILE_NAMES)('connects to the last player and follows it: %s', async (profile) => {
  const { player, waitForSession } = await startTestApp({ profile });
  const { title } = player.getTracks()[0];
  player.playTrack(title);
  await waitForSession({ state: 'connected', nowPlaying: { title } });
});
