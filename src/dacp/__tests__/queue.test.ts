import { createLibrary } from '@dev/fake-player/library/create-library';

import { connectClient, getNames } from './connect-client';

const library = createLibrary([
  ...[...'ABCDEF'].map((title) => ({ title })),
  ...[...'XYZ'].map((title) => ({ title, album: 'Other Album' })),
]);

async function connectPlaying(profile, seed) {
  const profileOverrides = { control: { bufferingMs: 0 } };
  const context = await connectClient(profile, { library, profileOverrides, seed });
  context.player.playTracks([...'ABCD']);
  const songs = await context.listSection('songs');
  const playTitles = (titles, mode) => {
    const items = [...titles].map((title) => songs.find((song) => song.title === title));
    return context.client.playMedia({ target: { type: 'itemList', items }, mode });
  };
  return { ...context, playTitles, getOrderText: () => context.getPlayOrder().join('') };
}

describe.each(['itunes12', 'music', 'owntone', 'monkeytunes'])('listing on %s', (profile) => {
  it.each([
    [2, false],
    [3, true],
  ])('lists %i of 3 entries with isComplete %s', async (count, isComplete) => {
    const { client } = await connectPlaying(profile);
    const entries = [...'BCD']
      .slice(0, count)
      .map((title, index) => ({ title, position: index + 1 }));
    expect(await client.getQueue(count)).toMatchObject({ entries, isComplete });
  });

  it('jumps to an entry', async () => {
    const { client, getOrderText } = await connectPlaying(profile);
    await client.jumpToEntry(2);
    expect(getOrderText()).toBe('CD');
  });

  it('keeps playing after a jump to a missing entry', async () => {
    const { client, player } = await connectPlaying(profile);
    await expect(client.jumpToEntry(9)).rejects.toMatchObject({ code: 'notFound' });
    expect(player.getPlayback()).toMatchObject({ state: 'playing', title: 'A' });
  });

  it('replays from history', async () => {
    const { client, player } = await connectPlaying(profile);
    player.endTrack();
    player.endTrack();
    expect(getNames((await client.getQueueHistory(5)).entries)).toEqual(['A', 'B']);
    await client.jumpToEntry(-2);
    expect(player.getPlayback().title).toBe('A');
  });
});

describe.each(['itunes12', 'music', 'owntone'])('editing on %s', (profile) => {
  it.each([
    ['moves an entry up', 'ADBC', ({ client }) => client.moveEntry(3, 1)],
    ['moves an entry down', 'ACDB', ({ client }) => client.moveEntry(1, 3)],
    ['removes an entry', 'ABD', ({ client }) => client.removeEntry(2)],
    [
      'plays a list next in its own order',
      'AZXYXBCD',
      ({ playTitles }) => playTitles('ZXYX', 'next'),
    ],
  ])('%s', async (_, expected, edit) => {
    const context = await connectPlaying(profile);
    await edit(context);
    expect(context.getOrderText()).toBe(expected);
  });
});

describe.each(['itunes12', 'music', 'owntone', 'monkeytunes', 'touchremote'])(
  'adding on %s',
  (profile) => {
    it('leaves a paused player paused', async () => {
      const { player, playCollection, findRow, getOrderText } = await connectPlaying(profile);
      player.pause();
      await playCollection(await findRow('albums', 'Other Album'), 'append');
      expect(getOrderText()).toContain('XYZ');
      expect(player.getPlayback().state).toBe('paused');
    });

    it('keeps the loaded track through a clear', async () => {
      const { client, player, playTitles, getOrderText } = await connectPlaying(profile);
      await playTitles('X', 'append');
      player.seek(60_000);
      await client.clearQueue();
      expect(getOrderText()).toBe('A');
      expect(player.getPlayback().positionMs).toBeGreaterThanOrEqual(60_000);
    });
  },
);

describe.each([1, 2, 3, 4, 5, 6])('on a shuffled OwnTone with seed %i', (seed) => {
  async function connectShuffled() {
    const context = await connectPlaying('owntone', seed);
    await context.playCollection(await context.findRow('albums', 'Test Album'), 'shuffle');
    for (let skipCount = 0; skipCount < 3; skipCount++) context.player.skipToNext();
    return { ...context, comingTitles: context.player.getQueueTitles() };
  }

  it('play next puts the tracks first and loses no entry', async () => {
    const { player, playTitles, comingTitles } = await connectShuffled();
    await playTitles('ZX', 'next');
    expect(player.getQueueTitles().slice(0, 2)).toEqual(['Z', 'X']);
    expect(player.getQueueTitles()).toEqual(expect.arrayContaining(comingTitles));
  });

  it('an append loses no entry', async () => {
    const { player, playTitles, comingTitles } = await connectShuffled();
    await playTitles('ZX', 'append');
    expect(player.getQueueTitles()).toEqual(expect.arrayContaining([...comingTitles, 'Z', 'X']));
  });
});
