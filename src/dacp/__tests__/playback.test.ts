import fc from 'fast-check';

import { PROFILE_NAMES } from '@dev/fake-player/profiles/profiles';
import { getFuzzOptions } from '@dev/testing/fuzz-options';

import { connectClient } from './connect-client';

async function connectPlaying(profile) {
  const context = await connectClient(profile, {
    profileOverrides: { control: { bufferingMs: 0 } },
  });
  context.player.playAlbum('Low Tide Almanac');
  return context;
}

describe.each(PROFILE_NAMES)('on %s', (profile) => {
  it('play starts the library when nothing is queued', async () => {
    const { client, player } = await connectClient(profile);
    await client.play();
    expect(player.getPlayback().state).toBe('playing');
  });

  it('two pauses leave the player paused', async () => {
    const { client, player } = await connectPlaying(profile);
    await Promise.all([client.pause(), client.pause()]);
    expect(player.getPlayback().state).toBe('paused');
  });

  it('two plays leave the player playing', async () => {
    const { client, player } = await connectPlaying(profile);
    player.pause();
    await Promise.all([client.play(), client.play()]);
    expect(player.getPlayback()).toMatchObject({ state: 'playing', title: 'Harbour Lights Out' });
  });

  it('a skip past the last track stops without an error', async () => {
    const { client, player } = await connectClient(profile);
    player.playTracks(['Linen']);
    await client.skipToNext();
    expect(player.getPlayback().state).toBe('stopped');
  });

  it('every volume reads back as it was set', async () => {
    const { client } = await connectClient(profile);
    for (let volume = 0; volume <= 100; volume += 5) {
      await client.setMasterVolume(volume);
      expect(await client.getMasterVolume()).toBe(volume);
    }
  });
});

describe.each(PROFILE_NAMES.filter((name) => name !== 'rhythmbox'))('on %s', (profile) => {
  it('a seek leaves a paused player paused', async () => {
    const { client, player } = await connectPlaying(profile);
    player.pause();
    await client.seekTo(60_000);
    expect(player.getPlayback().state).toBe('paused');
    expect(player.getPlayback().positionMs).toBeGreaterThanOrEqual(60_000);
  });

  it('a rating can be set and cleared', async () => {
    const { client } = await connectPlaying(profile);
    const { libraryId, itemId: id } = (await client.getStatus()).nowPlaying;
    for (const rating of [40, 0]) {
      await client.setRating({ libraryId, id }, rating);
      expect(await client.getRating({ libraryId, id })).toBe(rating);
    }
  });
});

it('never sends playpause to a stopped Rhythmbox', async () => {
  const { client, player } = await connectClient('rhythmbox');
  await client.play();
  expect(player.getRequests('playpause')).toEqual([]);
});

it('keeps the queue of a stopped OwnTone that fails to start', async () => {
  const { client, player } = await connectClient('owntone');
  player.addToQueue(['Linen', 'Siesta']);
  player.faults.replaceReply('/play?', { status: 500 });
  await expect(client.play()).rejects.toMatchObject({ code: 'requestFailed' });
  expect(player.getQueueTitles()).toEqual(['Linen', 'Siesta']);
});

describe('speakers', () => {
  it.each(['itunes12', 'owntone'])(
    'on %s, one slider moves only its speaker and never overshoots',
    async (profile) => {
      const speakers = ['Computer', 'Kitchen', 'Study'].map((name) => ({ name, isActive: true }));
      const { client, player } = await connectClient(profile, { speakers });
      const levels = fc.array(fc.nat(100), { minLength: 3, maxLength: 3 });

      const property = fc.asyncProperty(
        levels,
        fc.nat(2),
        fc.nat(100),
        async (initial, moved, volume) => {
          speakers.forEach(({ name }, index) => player.setSpeakerLevel(name, initial[index]));
          const logStart = player.speakerLog.length;
          await client.setSpeakerVolume(
            player.getSpeakers()[moved].id,
            volume,
            await client.getSpeakers(),
          );
          initial.forEach((level, index) => {
            const expected = index === moved ? volume : level;
            expect(Math.abs(player.getSpeakers()[index].level - expected)).toBeLessThanOrEqual(1);
            for (const step of player.speakerLog.slice(logStart)) {
              expect(Math.round(step[index].level)).toBeLessThanOrEqual(Math.max(level, expected));
            }
          });
        },
      );
      await fc.assert(property, getFuzzOptions(200));
    },
  );

  it('marks a TV box', async () => {
    const { client } = await connectClient('itunes12');
    const { speakers } = await client.getSpeakers();
    expect(speakers.filter(({ isTvBox }) => isTvBox)).toMatchObject([{ name: 'Den TV' }]);
  });

  it('reports a speaker that needs a password', async () => {
    const { client, player } = await connectClient('owntone');
    player.setSpeakerFailure('Kitchen', 'needsPassword');
    const selection = client.setActiveSpeakers([player.getSpeaker('Kitchen').id]);
    await expect(selection).rejects.toMatchObject({ code: 'speakerNeedsPassword' });
  });
});
